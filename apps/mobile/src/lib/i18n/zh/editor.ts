import type { ChineseCatalog } from "../catalog"
import type { editor as english } from "../en/editor"

export const editor: ChineseCatalog<typeof english> = {}
