import type { ChineseCatalog } from "../catalog"
import type { notes as english } from "../en/notes"

export const notes: ChineseCatalog<typeof english> = {}
