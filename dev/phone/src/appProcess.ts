import { existsSync, readFileSync } from "node:fs"
import { join } from "node:path"

import { findBundle, symbolicateStacks } from "./bundles"
import { EngineProcess } from "./engineProcess"
import { ROOT_TAG } from "./native/views"
import type { Phone } from "./phone"
import type { View } from "./protocol"
import { getLabel, isTextInput, listTexts, listViews, removeHiddenViews } from "./viewTree"

// All durations are in virtual time.
const WAIT_TIMEOUT_MS = 10_000
export const POLL_INTERVAL_MS = 100
/** Hermes reports a rejection once it has had no handler for 2 s. */
const REJECTION_DELAY_MS = 2100
const ERROR_LOG_NAME = "error-log.txt"

/** Runs the app as the system does. Every method rejects once the app has reported an error. */
export class AppProcess {
  private currentEngine: EngineProcess | null = null
  private readonly allowedErrorPatterns: RegExp[] = []

  constructor(protected readonly phone: Phone) {}

  get engine(): EngineProcess {
    if (!this.currentEngine) throw new Error("the app is not running; call launch() first")
    return this.currentEngine
  }

  /** Starts a new process on the phone's storage. A running one is killed first. */
  async launch(): Promise<void> {
    await this.startProcess()
    await this.startSurface()
  }

  /** Starts a new process without a surface, as the system does for a background task. */
  async launchBackgroundTask(taskName: string): Promise<void> {
    await this.startProcess()
    const event = { data: {}, error: null, executionInfo: { eventId: "1", taskName } }
    await this.engine.runCommand(
      "emitExpoEvent",
      "ExpoTaskManager",
      "TaskManager.executeTask",
      event
    )
  }

  /** Remounts the app in the same JavaScript runtime, as when Android recreates its activity. */
  async recreateSurface(): Promise<void> {
    await this.engine.runCommand("stopSurface", ROOT_TAG)
    await this.wait(POLL_INTERVAL_MS)
    await this.startSurface()
  }

  kill(): void {
    this.currentEngine?.kill()
    this.currentEngine = null
  }

  /** Waits for late errors, then kills the app. */
  async close(): Promise<void> {
    if (this.currentEngine) await this.wait(REJECTION_DELAY_MS).finally(() => this.kill())
  }

  /** For a flow that provokes a failure: entries of the error log that match do not fail it. */
  allowLoggedError(pattern: RegExp): void {
    this.allowedErrorPatterns.push(pattern)
  }

  async wait(durationMs: number): Promise<void> {
    await this.engine.runCommand("advanceClock", durationMs)
    this.phone.nowMs += durationMs
    await this.assertNoErrors()
    // A reload replaces the runtime and every native module, as a new process does.
    if (this.engine.isReloadRequested) await this.launch()
  }

  /** Returns the visible texts, input values and labels. */
  async readTexts(): Promise<string[]> {
    const views = await this.listVisibleViews()
    const texts = views.flatMap(view => [
      getLabel(view) ?? "",
      ...(isTextInput(view) ? listTexts(view) : []),
    ])
    return [...new Set(texts)].filter(Boolean)
  }

  async setConnected(isConnected: boolean): Promise<void> {
    this.phone.isConnected = isConnected
    await this.engine.runCommand("emitExpoEvent", "ExpoNetwork", "onNetworkStateChanged", {
      isConnected,
    })
  }

  private async startProcess(): Promise<void> {
    this.kill()
    this.currentEngine = new EngineProcess(this.phone)
    await this.engine.loadBundle(findBundle(this.phone.platform), this.phone.nowMs)
    await this.assertNoErrors()
  }

  private async startSurface(): Promise<void> {
    const parameters = { rootTag: ROOT_TAG, initialProps: {}, fabric: true }
    await this.engine.runCommand("callModule", "AppRegistry", "runApplication", [
      "main",
      parameters,
    ])
    await this.wait(POLL_INTERVAL_MS)
  }

  protected async listVisibleViews(): Promise<View[]> {
    const root = await this.engine.runCommand("getView", ROOT_TAG)
    return root ? listViews(removeHiddenViews(root)) : []
  }

  protected async waitFor<Result>(
    description: string,
    find: () => Promise<Result | undefined>
  ): Promise<Result> {
    for (let elapsedMs = 0; elapsedMs < WAIT_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
      const result = await find()
      if (result !== undefined) return result
      await this.wait(POLL_INTERVAL_MS)
    }
    throw await this.createFailure(`${description} did not appear within ${WAIT_TIMEOUT_MS} ms`)
  }

  private async assertNoErrors(): Promise<void> {
    const logPath = join(this.phone.documentDirectory, ERROR_LOG_NAME)
    const logText = existsSync(logPath) ? readFileSync(logPath, "utf8") : ""
    const loggedErrors = logText
      .split("\n\n")
      .filter(entry => entry && !this.allowedErrorPatterns.some(pattern => pattern.test(entry)))
    const errors = [...this.engine.errors, ...loggedErrors.map(entry => `error log: ${entry}`)]
    if (errors.length > 0) throw await this.createFailure(errors.join("\n\n"))
  }

  protected async createFailure(message: string): Promise<Error> {
    const texts = await this.readTexts()
    // Vitest would take the app's frames for the flow's.
    const description = symbolicateStacks(message, findBundle(this.phone.platform)).replace(
      /^ +at /gm,
      "    in "
    )
    return new Error(`${description}\n\nVisible texts: ${JSON.stringify(texts)}`)
  }
}
