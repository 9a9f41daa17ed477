import { writeFile } from "node:fs/promises"

const COORDINATE_DECIMALS = 4

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === "number" ? Number(value.toFixed(COORDINATE_DECIMALS)) : value
}

/** Writes `value` with rounded coordinates. */
export function writeJson(path: string | URL, value: unknown): Promise<void> {
  return writeFile(path, JSON.stringify(value, roundNumber))
}
