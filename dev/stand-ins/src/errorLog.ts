import { createErrorLog, type ErrorLog } from "@/services/errorLog"

export interface ErrorLogControls {
  /** The arguments of each `recordError` call. */
  readonly recordedErrors: { operation: string; error: unknown }[]
}

export function createErrorLogStandIn(): { service: ErrorLog; controls: ErrorLogControls } {
  const controls: ErrorLogControls = { recordedErrors: [] }
  const memoryLog = createErrorLog({ readText: () => "", writeText() {} })

  const service: ErrorLog = {
    recordError(operation, error) {
      controls.recordedErrors.push({ operation, error })
      memoryLog.recordError(operation, error)
    },
    readText: memoryLog.readText,
  }

  return { service, controls }
}
