// Runs the script in argv[2] in a context that has the globals of Hermes and none of Node's.
// flows/engine.spec.ts holds both engines to the same expectations.
import { readFileSync, writeFileSync } from "node:fs"
import { createContext, runInContext } from "node:vm"

import type { EngineHost } from "./engine/host"
import { ABSENT_BUILT_INS } from "./hermesBuiltIns"

interface RejectionTracker {
  onUnhandled(rejectionId: number, error: unknown): void
}

const STANDARD_OUTPUT_DESCRIPTOR = 1

const context = createContext()
// An error or an array from Node would fail `instanceof` in the context.
const ContextError: ErrorConstructor = runInContext("Error", context)
const ContextUint8Array: Uint8ArrayConstructor = runInContext("Uint8Array", context)
let rejectionTracker: RejectionTracker | undefined

/** Hermes converts no option to a boolean. */
function checkBooleans(...values: unknown[]): void {
  const value = values.find(item => item !== undefined && typeof item !== "boolean")
  if (value !== undefined) throw new ContextError(`Value is a ${typeof value}, expected a boolean`)
}

class HermesTextDecoder extends TextDecoder {
  constructor(label?: string, options?: TextDecoderOptions) {
    checkBooleans(options?.fatal, options?.ignoreBOM)
    super(label, options)
  }

  decode(input?: AllowSharedBufferSource, options?: TextDecodeOptions): string {
    checkBooleans(options?.stream)
    return super.decode(input, options)
  }
}

class HermesTextEncoder extends TextEncoder {
  encode(text?: string): Uint8Array<ArrayBuffer> {
    return new ContextUint8Array(super.encode(text))
  }
}

const vmHost: EngineHost = {
  readText: path => readFileSync(path, "utf8"),
  printLine: line => writeFileSync(STANDARD_OUTPUT_DESCRIPTOR, `${line}\n`),
  runFile: path =>
    runInContext(readFileSync(path, "utf8"), context, { filename: path, displayErrors: false }),
  enqueueMacrotask: task => setImmediate(task),
}

Object.assign(context, {
  vmHost,
  atob,
  btoa,
  TextDecoder: HermesTextDecoder,
  TextEncoder: HermesTextEncoder,
  HermesInternal: {
    hasPromise: () => true,
    useEngineQueue: () => true,
    getRuntimeProperties: () => ({}),
    enqueueJob: queueMicrotask,
    enablePromiseRejectionTracker: (tracker: RejectionTracker) => (rejectionTracker = tracker),
  },
})
for (const name of ABSENT_BUILT_INS) runInContext(`delete globalThis.${name}`, context)
process.on("unhandledRejection", error => rejectionTracker?.onUnhandled(0, error))

vmHost.runFile(process.argv[2])
