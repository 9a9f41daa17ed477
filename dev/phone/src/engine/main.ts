// The engine's entry point. It runs the commands of ../engineProcess.ts, one at a time.
import type { Command } from "../protocol"
import { invokeCallback, receiveMessage, setTaskRunner } from "./bridge"
import { advanceClock } from "./clock"
import { dispatchEvent, getView, setFocus } from "./fabric"
import { callableModules, installGlobals, nativeModules } from "./globals"
import { host, reportError, sendMessage } from "./host"

const commands = {
  advanceClock,
  dispatchEvent,
  getView,
  invokeCallback,
  setFocus,
  loadBundle(path: string, startMs: number): void {
    installGlobals(startMs)
    host.runFile(path)
  },
  runFile: (path: string): void => void host.runFile(path),
  callModule(moduleName: string, methodName: string, args: unknown[]): void {
    const module = callableModules.get(moduleName)?.()
    if (!module) throw new Error(`the bundle has not registered the module ${moduleName}`)
    Reflect.apply(Reflect.get(module, methodName), module, args)
  },
  emitExpoEvent(moduleName: string, eventName: string, payload: unknown): void {
    nativeModules[moduleName]?.emit(eventName, payload)
  },
  stopSurface(rootTag: number): void {
    Reflect.get(globalThis, "RN$stopSurface")(rootTag)
  },
}

export type Commands = typeof commands

function runCommand({ name, args }: Command): unknown {
  return Reflect.apply(commands[name as keyof Commands], null, args)
}

async function serveCommands(): Promise<void> {
  for (;;) {
    const command = receiveMessage() as Command
    try {
      sendMessage({ type: "result", value: await runCommand(command) })
    } catch (error) {
      reportError("uncaught error", error)
      sendMessage({ type: "result" })
    }
  }
}

setTaskRunner(runCommand)
void serveCommands()
