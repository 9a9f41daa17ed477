import type { ChineseCatalog } from "../catalog"
import type { capture as english } from "../en/capture"

export const capture: ChineseCatalog<typeof english> = {}
