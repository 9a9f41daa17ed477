import type { Checkpoint } from "@/lib/scheduling/checkpoint"

import { BackupError } from "./backupError"
import { CHUNK_BYTES } from "./transfer"

/** In UTF-8, these bytes occur in no other character. */
const [QUOTE, BACKSLASH, OPENING_BRACE, CLOSING_BRACE] = [...'"\\{}'].map(character =>
  character.charCodeAt(0)
)

export interface SplitJson {
  /** The root object, with the index of a record in place of each nested object. */
  outline: unknown
  /** The JSON of each nested object. */
  records: Uint8Array[]
}

export function parseJson(json: Uint8Array | string): unknown {
  try {
    return JSON.parse(typeof json === "string" ? json : new TextDecoder().decode(json))
  } catch (cause) {
    throw new BackupError("corrupt", `JSON of length ${json.length} is malformed`, { cause })
  }
}

/** Returns the offsets at which the objects directly inside the root object start and end. */
async function findRecordRanges(
  bytes: Uint8Array,
  yieldIfDue: Checkpoint
): Promise<[number, number][]> {
  const ranges: [number, number][] = []
  let offset = 0
  let startOffset = 0
  let depth = 0
  let isInString = false
  while (offset < bytes.length) {
    for (
      const endOffset = Math.min(offset + CHUNK_BYTES, bytes.length);
      offset < endOffset;
      offset += 1
    ) {
      const byte = bytes[offset]
      if (byte === BACKSLASH) {
        offset += 1
      } else if (byte === QUOTE) {
        isInString = !isInString
      } else if (byte === OPENING_BRACE && !isInString) {
        depth += 1
        if (depth === 2) startOffset = offset
      } else if (byte === CLOSING_BRACE && !isInString) {
        if (depth === 2) ranges.push([startOffset, offset + 1])
        depth -= 1
      }
    }
    await yieldIfDue()
  }
  return ranges
}

/** Splits the JSON of a large object, which `JSON.parse` would read in one long step. */
export async function splitJson(bytes: Uint8Array, yieldIfDue: Checkpoint): Promise<SplitJson> {
  const decoder = new TextDecoder()
  const records: Uint8Array[] = []
  let outline = ""
  let previousEndOffset = 0
  for (const [startOffset, endOffset] of await findRecordRanges(bytes, yieldIfDue)) {
    outline += decoder.decode(bytes.subarray(previousEndOffset, startOffset)) + records.length
    records.push(bytes.subarray(startOffset, endOffset))
    previousEndOffset = endOffset
  }
  outline += decoder.decode(bytes.subarray(previousEndOffset))
  return { outline: parseJson(outline), records }
}
