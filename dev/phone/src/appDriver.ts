import { AppProcess, POLL_INTERVAL_MS } from "./appProcess"
import { createPanEvents, type Point } from "./native/panGesture"
import type { View } from "./protocol"
import { getLabel, isEnabledControl, isTextInput, listViews } from "./viewTree"

// All durations are in virtual time.
/** A reader's pause before an action. The app ignores a tap right after a screen or sheet appears. */
const REACTION_TIME_MS = 700
const TOUCH_INTERVAL_MS = 50
/** Separates the touches on two views, which the app would otherwise treat as a double tap. */
const VIEW_SPACING_PT = 100

/** A string matches the whole text. */
type Pattern = string | RegExp

function matchesPattern(text: string | undefined, pattern: Pattern): boolean {
  return text !== undefined && (typeof pattern === "string" ? text === pattern : pattern.test(text))
}

/** Operates the app as a reader does. */
export class AppDriver extends AppProcess {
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
}
