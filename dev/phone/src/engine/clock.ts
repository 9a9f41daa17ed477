// Virtual time. It advances only when the driver waits, so a flow does not depend on CPU speed.
import { host, reportError } from "./host"

const FRAME_INTERVAL_MS = 16

type Callback = (...args: unknown[]) => void

interface Timer {
  id: number
  dueMs: number
  callback: () => void
  intervalMs?: number
}

/** Sorted by `dueMs`. */
let timers: Timer[] = []
let lastTimerId = 0
let elapsedMs = 0

function insertTimer(timer: Timer): void {
  timers.splice(timers.findLastIndex(({ dueMs }) => dueMs <= timer.dueMs) + 1, 0, timer)
}

export function getElapsedMs(): number {
  return elapsedMs
}

export function scheduleTask(callback: () => void, delayMs = 0, intervalMs?: number): number {
  lastTimerId += 1
  insertTimer({
    id: lastTimerId,
    dueMs: elapsedMs + Math.max(delayMs || 0, 0),
    callback,
    intervalMs,
  })
  return lastTimerId
}

export function cancelTask(timerId: number): void {
  timers = timers.filter(({ id }) => id !== timerId)
}

export function requestFrame(callback: (timestampMs: number) => void): number {
  return scheduleTask(() => callback(elapsedMs), FRAME_INTERVAL_MS)
}

export function runGuarded(callback: () => void): void {
  try {
    callback()
  } catch (error) {
    reportError("uncaught error", error)
  }
}

function drainMicrotasks(): Promise<void> {
  return new Promise(resolve => host.enqueueMacrotask(resolve))
}

export async function advanceClock(durationMs: number): Promise<void> {
  const endMs = elapsedMs + durationMs
  await drainMicrotasks()
  while (timers.length > 0 && timers[0].dueMs <= endMs) {
    const [timer] = timers.splice(0, 1)
    elapsedMs = timer.dueMs
    if (timer.intervalMs) insertTimer({ ...timer, dueMs: elapsedMs + timer.intervalMs })
    runGuarded(timer.callback)
    await drainMicrotasks()
  }
  elapsedMs = endMs
}

export function createClockGlobals(startMs: number): object {
  const getNowMs = (): number => Math.floor(startMs + elapsedMs)
  Date.now = getNowMs
  return {
    Date: new Proxy(Date, {
      construct: (target, args, newTarget) =>
        Reflect.construct(target, args.length > 0 ? args : [getNowMs()], newTarget),
    }),
    nativePerformanceNow: getElapsedMs,
    setTimeout: (callback: Callback, delayMs?: number, ...args: unknown[]) =>
      scheduleTask(() => callback(...args), delayMs),
    setInterval: (callback: Callback, delayMs = 0, ...args: unknown[]) =>
      scheduleTask(() => callback(...args), delayMs, Math.max(delayMs, 1)),
    requestAnimationFrame: requestFrame,
    clearTimeout: cancelTask,
    clearInterval: cancelTask,
    cancelAnimationFrame: cancelTask,
  }
}
