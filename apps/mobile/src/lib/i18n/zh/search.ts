import type { ChineseCatalog } from "../catalog"
import type { search as english } from "../en/search"

export const search: ChineseCatalog<typeof english> = {}
