import { fileURLToPath } from "node:url"

export const APP_DIRECTORY = fileURLToPath(new URL("../../apps/mobile", import.meta.url))
