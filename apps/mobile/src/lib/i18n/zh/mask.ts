import type { ChineseCatalog } from "../catalog"
import type { mask as english } from "../en/mask"

export const mask: ChineseCatalog<typeof english> = {}
