import type { ChineseCatalog } from "../catalog"
import type { recognition as english } from "../en/recognition"

export const recognition: ChineseCatalog<typeof english> = {}
