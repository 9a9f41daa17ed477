import { defineTask } from "../runtime/task"

/** Blocks its worker until the first entry of the shared `flag` is no longer 0. */
export function waitForFlag({ flag }: { flag: Int32Array }): void {
  Atomics.wait(flag, 0, 0)
}

export const waitForFlagTask = defineTask(import.meta.url, waitForFlag)
