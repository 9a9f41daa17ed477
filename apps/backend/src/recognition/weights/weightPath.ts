import { fileURLToPath } from "node:url"

/** Returns the absolute path of a weight file in this directory. */
export function getWeightPath(fileName: string): string {
  return fileURLToPath(new URL(fileName, import.meta.url))
}
