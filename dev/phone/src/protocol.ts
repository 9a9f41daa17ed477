// The messages between Node and an engine's process. The engine prints one line of JSON, then
// blocks until Node writes to a named pipe. That makes native calls synchronous, as on a phone.

/** In the working directory of the engine's process. */
export const PIPE_NAME = "input.pipe"

/** An operation on the object that Node has registered under `targetId`. */
export interface NativeRequest {
  operation: "get" | "set" | "call" | "construct"
  targetId: number
  memberName: string
  args: unknown
}

export type EngineMessage =
  | { type: "request"; request: NativeRequest }
  /** The result of the last command. The engine now waits for the next one. */
  | { type: "result"; value?: unknown }
  | { type: "error"; text: string }

export interface NativeResponse {
  value?: unknown
  error?: { message: string; code?: string }
  /** Set for an asynchronous function. */
  promiseState?: "settled" | "pending"
}

export interface Command {
  name: string
  args: unknown[]
}

export interface NodeMessage {
  body: NativeResponse | Command
  /** Events and callbacks, for the engine to run as later tasks. */
  tasks: Command[]
}

export interface ClassReference {
  $type: "class"
  id: number
  methodNames: string[]
  propertyNames: string[]
}

/** Stands for a value that remains in the other process. */
export type Reference =
  | ClassReference
  | { $type: "function"; id: number }
  | { $type: "object"; id: number; classReference?: ClassReference }
  | { $type: "module"; id: number; name: string; memberNames: string[] }

type EncodedValue =
  | Reference
  | { $type: "undefined" }
  | { $type: "date"; timeMs: number }
  | { $type: "bytes"; base64: string }

export interface Size {
  width: number
  height: number
}

/** A mounted native view. */
export interface View extends Size {
  tag: number
  name: string
  props: Record<string, unknown>
  children: View[]
}

const BASE64_CHUNK_BYTE_COUNT = 8192

function encodeBase64(bytes: Uint8Array): string {
  const chunks = []
  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_BYTE_COUNT) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + BASE64_CHUNK_BYTE_COUNT)))
  }
  return btoa(chunks.join(""))
}

export function mapValues<Result>(
  object: object,
  transform: (value: unknown) => Result
): Record<string, Result> {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]))
}

/** Prepares `value` for JSON. `getReference` returns undefined for an object that is copied. */
export function encodeValue(
  value: unknown,
  getReference: (object: object) => Reference | undefined
): unknown {
  const encode = (item: unknown): unknown => encodeValue(item, getReference)
  if (value === undefined) return { $type: "undefined" }
  if (value === null || (typeof value !== "object" && typeof value !== "function")) return value
  if (value instanceof Date) return { $type: "date", timeMs: value.getTime() }
  if (value instanceof Uint8Array) return { $type: "bytes", base64: encodeBase64(value) }
  if (Array.isArray(value)) return value.map(encode)
  return getReference(value) ?? mapValues(value, encode)
}

export function decodeValue(
  value: unknown,
  resolveReference: (reference: Reference) => unknown
): unknown {
  const decode = (item: unknown): unknown => decodeValue(item, resolveReference)
  if (value === null || typeof value !== "object") return value
  if (Array.isArray(value)) return value.map(decode)
  if (!("$type" in value)) return mapValues(value, decode)

  const encoded = value as EncodedValue
  if (encoded.$type === "undefined") return undefined
  if (encoded.$type === "date") return new Date(encoded.timeMs)
  if (encoded.$type !== "bytes") return resolveReference(encoded)
  return Uint8Array.from(atob(encoded.base64), character => character.charCodeAt(0))
}
