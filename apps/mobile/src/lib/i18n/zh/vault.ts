import type { ChineseCatalog } from "../catalog"
import type { vault as english } from "../en/vault"

export const vault: ChineseCatalog<typeof english> = {}
