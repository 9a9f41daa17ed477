import type { ChineseCatalog } from "../catalog"
import type { exporting as english } from "../en/exporting"

export const exporting: ChineseCatalog<typeof english> = {}
