import { backup } from "./backup"
import { books } from "./books"
import { camera } from "./camera"
import { capture } from "./capture"
import { common } from "./common"
import { editor } from "./editor"
import { exporting } from "./exporting"
import { guide } from "./guide"
import { mask } from "./mask"
import { notes } from "./notes"
import { recognition } from "./recognition"
import { search } from "./search"
import { settings } from "./settings"
import { sharing } from "./sharing"
import { vault } from "./vault"
import { wordCheck } from "./wordCheck"

export const zh = {
  backup,
  books,
  camera,
  capture,
  common,
  editor,
  exporting,
  guide,
  mask,
  notes,
  recognition,
  search,
  settings,
  sharing,
  vault,
  wordCheck,
}
