import type { ChineseCatalog } from "../catalog"
import type { backup as english } from "../en/backup"

export const backup: ChineseCatalog<typeof english> = {}
