import type { ChineseCatalog } from "../catalog"
import type { settings as english } from "../en/settings"

export const settings: ChineseCatalog<typeof english> = {}
