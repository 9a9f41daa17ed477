import { existsSync, readFileSync } from "node:fs"
import { join } from "node:path"

import { findBundle, symbolicateStacks } from "./bundles"
import { EngineProcess } from "./engineProcess"
import { createPanEvents, type Point } from "./native/panGesture"
import { ROOT_TAG } from "./native/views"
import type { Phone } from "./phone"
import type { View } from "./protocol"
import {
  getLabel,
  isEnabledControl,
  isTextInput,
  listTexts,
  listViews,
  removeHiddenViews,
} from "./viewTree"

// All durations are in virtual time.
const WAIT_TIMEOUT_MS = 10_000
const POLL_INTERVAL_MS = 100
/** A reader's pause before an action. The app ignores a tap right after a screen or sheet appears. */
const REACTION_TIME_MS = 700
const TOUCH_INTERVAL_MS = 50
/** Hermes reports a rejection once it has had no handler for 2 s. */
const REJECTION_DELAY_MS = 2100
/** Separates the touches on two views, which the app would otherwise treat as a double tap. */
const VIEW_SPACING_PT = 100
const ERROR_LOG_NAME = "error-log.txt"

/** A string matches the whole text. */
type Pattern = string | RegExp

function matchesPattern(text: string | undefined, pattern: Pattern): boolean {
  return text !== undefined && (typeof pattern === "string" ? text === pattern : pattern.test(text))
}

/** Operates the app as a reader does. Every method rejects once the app has reported an error. */
export class AppDriver {
  private currentEngine: EngineProcess | null = null
  private readonly allowedErrorPatterns: RegExp[] = []

  constructor(private readonly phone: Phone) {}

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

  async waitForText(pattern: Pattern): Promise<void> {
    await this.waitFor(`the text ${pattern}`, async () =>
      (await this.readTexts()).find(text => matchesPattern(text, pattern))
    )
  }

  async tap(label: Pattern, durationMs = TOUCH_INTERVAL_MS): Promise<void> {
    const { tag } = await this.findControl(label)
    const createTouch = (): object => ({
      identifier: 0,
      target: tag,
      timestamp: this.phone.nowMs,
      pageX: 1,
      pageY: tag * VIEW_SPACING_PT,
    })
    const touches = [createTouch()]
    await this.engine.runCommand("dispatchEvent", tag, "TouchStart", {
      ...touches[0],
      touches,
      changedTouches: touches,
    })
    await this.wait(durationMs)
    await this.engine.runCommand("dispatchEvent", tag, "TouchEnd", {
      ...createTouch(),
      touches: [],
      changedTouches: [createTouch()],
    })
    await this.wait(POLL_INTERVAL_MS)
  }

  async setSwitch(label: Pattern, value: boolean): Promise<void> {
    const { tag } = await this.findControl(label, ({ name }) => name.endsWith("Switch"))
    await this.engine.runCommand("dispatchEvent", tag, "Change", { value })
    await this.wait(POLL_INTERVAL_MS)
  }

  /** Focuses the text input and replaces its text. */
  async typeText(label: Pattern, text: string): Promise<void> {
    const { tag, props } = await this.findControl(label, isTextInput)
    const eventCount = Number(props.mostRecentEventCount ?? 0) + 1
    await this.engine.runCommand("setFocus", tag)
    await this.wait(POLL_INTERVAL_MS)
    await this.engine.runCommand("dispatchEvent", tag, "Change", { text, eventCount })
    await this.wait(POLL_INTERVAL_MS)
  }

  /** Drags a finger along `points`, normalized to a view that is centered in a gesture detector. */
  async drawStroke(label: Pattern, points: Point[]): Promise<void> {
    const view = await this.findControl(label)
    const findPanTag = ({ props }: View): number | undefined =>
      (props.handlerTags as number[] | undefined)?.find(
        tag => this.phone.gestureHandlerNames.get(tag) === "PanGestureHandler"
      )
    const detector = (await this.listVisibleViews()).findLast(
      ancestor => findPanTag(ancestor) && listViews(ancestor).some(({ tag }) => tag === view.tag)
    )
    if (!detector) throw await this.createFailure(`${label} is not inside a pan gesture's detector`)

    const positions = points.map(({ x, y }) => ({
      x: detector.width / 2 + (x - 0.5) * view.width,
      y: detector.height / 2 + (y - 0.5) * view.height,
    }))
    for (const [eventName, payload] of createPanEvents(findPanTag(detector)!, positions)) {
      await this.engine.runCommand("dispatchEvent", detector.tag, eventName, payload)
      await this.wait(TOUCH_INTERVAL_MS)
    }
  }

  /** Holds a barcode in front of a camera that reads its `type`. */
  async showBarcode(type: string, data: string): Promise<void> {
    const readsType = ({ props }: View): boolean =>
      props.barcodeScannerEnabled === true &&
      (props.barcodeScannerSettings as { barcodeTypes: string[] }).barcodeTypes.includes(type)
    const { tag } = await this.waitFor(`a camera that reads ${type}`, async () =>
      (await this.listVisibleViews()).find(readsType)
    )
    await this.engine.runCommand("dispatchEvent", tag, "BarcodeScanned", { type, data })
    await this.wait(POLL_INTERVAL_MS)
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

  private async listVisibleViews(): Promise<View[]> {
    const root = await this.engine.runCommand("getView", ROOT_TAG)
    return root ? listViews(removeHiddenViews(root)) : []
  }

  /** Waits for the control, and then as a reader does. Of several matches, the last is on top. */
  private async findControl(label: Pattern, isCandidate = isEnabledControl): Promise<View> {
    const waitForControl = (): Promise<View> =>
      this.waitFor(`the control ${label}`, async () =>
        (await this.listVisibleViews()).findLast(
          view => isCandidate(view) && matchesPattern(getLabel(view), label)
        )
      )
    await waitForControl()
    await this.wait(REACTION_TIME_MS)
    return waitForControl()
  }

  private async waitFor<Result>(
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

  private async createFailure(message: string): Promise<Error> {
    const texts = await this.readTexts()
    // Vitest would take the app's frames for the flow's.
    const description = symbolicateStacks(message, findBundle(this.phone.platform)).replace(
      /^ +at /gm,
      "    in "
    )
    return new Error(`${description}\n\nVisible texts: ${JSON.stringify(texts)}`)
  }
}
