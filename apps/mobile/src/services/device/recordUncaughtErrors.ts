import { errorLog } from "./errorLog"

interface RejectionTrackerOptions {
  allRejections: boolean
  onUnhandled(rejectionId: number, error: unknown): void
}

/** React Native's types declare this global without its members. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: RejectionTrackerOptions): void
}

const handleErrorByDefault = ErrorUtils.getGlobalHandler()
ErrorUtils.setGlobalHandler((error, isFatal) => {
  errorLog.recordError("uncaughtError", error)
  handleErrorByDefault(error, isFatal)
})

// React Native tracks rejections only in development. The warning replaces its report there.
HermesInternal.enablePromiseRejectionTracker({
  allRejections: true,
  onUnhandled(_rejectionId, error) {
    errorLog.recordError("unhandledRejection", error)
    console.warn(error)
  },
})
