import type { CDPSession, Locator, Page } from "@playwright/test"

export interface Point {
  x: number
  y: number
}

const CENTER: Point = { x: 0.5, y: 0.5 }
const MOVES_PER_SEGMENT = 8
/** Above the 500 ms that React Native and Gesture Handler require. */
const LONG_PRESS_DURATION_MS = 800
/** Fingers that rest this long start no fling. The tap that stops a fling produces no click. */
const REST_DURATION_MS = 150
/** A slow double tap, whose second tap arrives after a sheet has opened. */
const DOUBLE_TAP_INTERVAL_MS = 400
/** The smaller distance of each finger from the focal point. */
const MIN_PINCH_RADIUS_PX = 40

function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio }
}

/** Waits as a person does after the content under the finger changes. `Locator.tap` does so itself. */
function waitUntilUnblocked(page: Page): Promise<void> {
  return page.getByTestId("blocked-area").waitFor({ state: "detached" })
}

/** Maps points from fractions of `target` to viewport pixels. */
async function mapToViewport(target: Locator, points: Point[]): Promise<Point[]> {
  // This also waits until the element has stopped moving.
  await target.scrollIntoViewIfNeeded()
  await waitUntilUnblocked(target.page())
  const box = await target.boundingBox()
  if (!box) throw new Error(`target ${target} is not visible`)
  return points.map(({ x, y }) => ({ x: box.x + x * box.width, y: box.y + y * box.height }))
}

/** Sends real touch events. Points are fractions, from 0 to 1, of the target's width and height. */
export class TouchDriver {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession
  ) {}

  async tap(target: Locator, point = CENTER): Promise<void> {
    await this.tapPoints(await mapToViewport(target, [point]))
  }

  /** Taps the same position twice, whatever is there by the second tap. */
  async doubleTap(target: Locator): Promise<void> {
    const points = await mapToViewport(target, [CENTER])
    await Promise.all([this.tapPoints(points), this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS)])
    await this.tapPoints(points)
    // An unwanted effect of the second tap, such as a closing sheet, needs time to appear.
    await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS)
  }

  async longPress(target: Locator, point = CENTER): Promise<void> {
    await this.dispatchEvent("touchStart", await mapToViewport(target, [point]))
    await this.page.waitForTimeout(LONG_PRESS_DURATION_MS)
    await this.dispatchEvent("touchEnd", [])
  }

  async stroke(target: Locator, points: Point[]): Promise<void> {
    const path = await mapToViewport(target, points)
    await this.moveFingers(path.map(point => [point]))
  }

  /** Ends in a fling. */
  async swipe(target: Locator, direction: "left" | "right" | "up" | "down"): Promise<void> {
    const ratios = direction === "right" || direction === "down" ? [0.15, 0.85] : [0.85, 0.15]
    const axis = direction === "left" || direction === "right" ? "x" : "y"
    const points = ratios.map(ratio => ({ ...CENTER, [axis]: ratio }))
    const path = await mapToViewport(target, points)
    await this.dragFingers(path.map(point => [point]))
    await this.dispatchEvent("touchEnd", [])
  }

  /** Multiplies the distance between two fingers by `scale`. */
  async pinch(target: Locator, scale: number, focalPoint = CENTER): Promise<void> {
    const [{ x, y }] = await mapToViewport(target, [focalPoint])
    const startRadius = MIN_PINCH_RADIUS_PX / Math.min(1, scale)
    await this.moveFingers(
      [startRadius, startRadius * scale].map(radius => [
        { x: x - radius, y },
        { x: x + radius, y },
      ])
    )
  }

  /** Each keyframe holds the position of every finger, in viewport pixels. */
  async moveFingers(keyframes: Point[][]): Promise<void> {
    await this.dragFingers(keyframes)
    await this.liftFingers()
  }

  async liftFingers(): Promise<void> {
    await this.page.waitForTimeout(REST_DURATION_MS)
    await this.dispatchEvent("touchEnd", [])
  }

  private async tapPoints(points: Point[]): Promise<void> {
    await this.dispatchEvent("touchStart", points)
    await this.dispatchEvent("touchEnd", [])
  }

  private async dragFingers([firstKeyframe, ...keyframes]: Point[][]): Promise<void> {
    await this.dispatchEvent("touchStart", firstKeyframe)
    let starts = firstKeyframe
    for (const ends of keyframes) {
      for (let moveCount = 1; moveCount <= MOVES_PER_SEGMENT; moveCount++) {
        const ratio = moveCount / MOVES_PER_SEGMENT
        const points = starts.map((start, index) => interpolatePoint(start, ends[index], ratio))
        await this.dispatchEvent("touchMove", points)
      }
      starts = ends
    }
  }

  /** A finger's `id` defaults to its index. "touchEnd" lifts the given fingers, or all of them. */
  async dispatchEvent(
    type: "touchStart" | "touchMove" | "touchEnd",
    points: (Point & { id?: number })[]
  ): Promise<void> {
    const touchPoints = points.map((point, id) => ({ id, ...point }))
    await this.session.send("Input.dispatchTouchEvent", { type, touchPoints })
  }
}
