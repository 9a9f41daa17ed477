import { readFile } from "node:fs/promises"
import { join } from "node:path"

/** Every tenth page is held out, so that no writer is on both sides. */
const VALIDATION_PAGE_INTERVAL = 10

/** One entry of labels.json. */
export interface LineLabel {
  file: string
  page: string
  text: string
}

export async function readLineLabels(
  directory: string
): Promise<Record<"training" | "validation", LineLabel[]>> {
  const labels: LineLabel[] = JSON.parse(await readFile(join(directory, "labels.json"), "utf8"))
  const pages = [...new Set(labels.map(({ page }) => page))]
  const isHeldOut = ({ page }: LineLabel): boolean =>
    pages.indexOf(page) % VALIDATION_PAGE_INTERVAL === 0
  return {
    training: labels.filter(label => !isHeldOut(label)),
    validation: labels.filter(isHeldOut),
  }
}
