import { type ChildProcess, execFileSync, spawn } from "node:child_process"
import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { createInterface } from "node:readline"

import { inject } from "vitest"

import { Bridge } from "./bridge"
import { compileBundle } from "./bundles"
import type { Commands } from "./engine/main"
import { createNativeRoot } from "./native/modules"
import type { Phone } from "./phone"
import { type Command, type EngineMessage, type NodeMessage, PIPE_NAME } from "./protocol"

async function compileForEngine(path: string): Promise<string> {
  return inject("engineName") === "hermes" ? compileBundle(path) : path
}

/** One run of the app's process. It executes only during `runCommand`. */
export class EngineProcess {
  /** Uncaught errors, unhandled rejections, console errors and calls without a stand-in. */
  readonly errors: string[] = []
  isReloadRequested = false
  private readonly directory = mkdtempSync(join(tmpdir(), "margent-process-"))
  private readonly child: ChildProcess
  private readonly lines: AsyncIterator<string>
  private readonly bridge: Bridge
  private readonly tasks: Command[] = []
  private readonly exitListeners: (() => void)[] = []

  constructor(phone: Phone) {
    this.bridge = new Bridge(createNativeRoot(phone, this), (callbackId, args) =>
      this.enqueueTask("invokeCallback", callbackId, args)
    )
    execFileSync("mkfifo", [join(this.directory, PIPE_NAME)])
    const [executable, args] = inject("engineCommand")
    const child = spawn(executable, args, {
      cwd: this.directory,
      stdio: ["ignore", "pipe", "inherit"],
    })
    this.child = child
    this.lines = createInterface(child.stdout)[Symbol.asyncIterator]()
  }

  /** Runs the JavaScript file `bundlePath`, on Hermes as bytecode, with the clock at `nowMs`. */
  async loadBundle(bundlePath: string, nowMs: number): Promise<void> {
    await this.runCommand("loadBundle", await compileForEngine(bundlePath), nowMs)
  }

  /** Runs another JavaScript file in the runtime of the loaded bundle. */
  async runScript(scriptPath: string): Promise<void> {
    await this.runCommand("runFile", await compileForEngine(scriptPath))
  }

  /** Answers the engine's native calls until the command has a result. */
  async runCommand<Name extends keyof Commands>(
    name: Name,
    ...args: Parameters<Commands[Name]>
  ): Promise<Awaited<ReturnType<Commands[Name]>>> {
    this.sendMessage({ name, args })
    for (;;) {
      const line = await this.lines.next()
      if (line.done) throw new Error(`the engine exited during ${name}; see its standard error`)
      const message: EngineMessage = JSON.parse(line.value)
      if (message.type === "result") return message.value as Awaited<ReturnType<Commands[Name]>>
      if (message.type === "error") this.errors.push(message.text)
      else this.sendMessage(await this.bridge.handleRequest(message.request))
    }
  }

  /** Has the engine run a command when its clock next advances. A stand-in can call this. */
  enqueueTask<Name extends keyof Commands>(name: Name, ...args: Parameters<Commands[Name]>): void {
    this.tasks.push({ name, args })
  }

  emitDeviceEvent(eventName: string, payload?: unknown): void {
    this.enqueueTask("callModule", "RCTDeviceEventEmitter", "emit", [eventName, payload])
  }

  addExitListener(listener: () => void): void {
    this.exitListeners.push(listener)
  }

  kill(): void {
    this.child.kill("SIGKILL")
    for (const listener of this.exitListeners.splice(0)) listener()
    rmSync(this.directory, { recursive: true, force: true })
  }

  private sendMessage(body: NodeMessage["body"]): void {
    const message: NodeMessage = { body, tasks: this.tasks.splice(0) }
    writeFileSync(join(this.directory, PIPE_NAME), JSON.stringify(message))
  }
}
