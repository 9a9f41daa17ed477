// This directory runs inside the engine, without Node's globals.
import { type EngineMessage, type NodeMessage, PIPE_NAME } from "../protocol"

/** What differs between the two engines. */
export interface EngineHost {
  readText(path: string): string
  printLine(line: string): void
  runFile(path: string): void
  /** Runs `task` after every pending microtask. */
  enqueueMacrotask(task: () => void): void
}

declare const vmHost: EngineHost | undefined
declare const hermescli: { loadFile(path: string): Uint8Array; loadHBC(bytes: Uint8Array): void }
declare const print: (line: string) => void

function createHermesHost(): EngineHost {
  const { loadFile, loadHBC } = hermescli
  return {
    readText: path => new TextDecoder().decode(loadFile(path)),
    printLine: print,
    runFile: path => loadHBC(loadFile(path)),
    enqueueMacrotask: setTimeout,
  }
}

export const host = typeof vmHost === "undefined" ? createHermesHost() : vmHost

export function sendMessage(message: EngineMessage): void {
  host.printLine(JSON.stringify(message))
}

/** Blocks until Node writes a message. */
export function readMessage(): NodeMessage {
  return JSON.parse(host.readText(PIPE_NAME))
}

/** Fails the flow. */
export function reportError(source: string, error: unknown): void {
  sendMessage({ type: "error", text: `${source}: ${(error as Error | null)?.stack ?? error}` })
}
