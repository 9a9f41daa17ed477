import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { AppState } from "react-native"

import { useLibrary } from "@/lib/library/LibraryContext"
import type { CameraViewProps } from "@/services/camera"

type Permission = "unknown" | "denied" | "granted"
type ViewStatus = "starting" | "ready" | "failed"

export interface CameraSession {
  /** "off" lasts while the permission is unknown or another screen covers this one. */
  status: ViewStatus | "off" | "denied"
  viewProps: Pick<CameraViewProps, "isTorchOn" | "onReady" | "onError">
  toggleTorch: () => void
  restartCamera: () => void
}

/** Requests the permission once, and reads it again when the reader returns from Settings. */
function useCameraPermission(): Permission {
  const { camera, errorLog } = useLibrary()
  const [permission, setPermission] = useState<Permission>("unknown")

  useEffect(() => {
    function applyAnswer(answer: Promise<boolean>): void {
      answer.then(
        isGranted => setPermission(isGranted ? "granted" : "denied"),
        (error: unknown) => {
          errorLog.recordError("camera.readPermission", error)
          setPermission("denied")
        }
      )
    }

    if (permission === "unknown") applyAnswer(camera.requestPermission())
    if (permission !== "denied") return
    const subscription = AppState.addEventListener("change", appState => {
      if (appState === "active") applyAnswer(camera.hasPermission())
    })
    return () => subscription.remove()
  }, [camera, errorLog, permission])

  return permission
}

/** The state of the camera of one screen. `Viewfinder` shows it. */
export function useCamera(): CameraSession {
  const { errorLog } = useLibrary()
  const permission = useCameraPermission()
  const isFocused = useIsFocused()
  const [viewStatus, setViewStatus] = useState<ViewStatus>("starting")
  const [isTorchOn, setIsTorchOn] = useState(false)
  // A covered screen releases the camera, which then has to start again.
  if (!isFocused && viewStatus !== "starting") setViewStatus("starting")

  function getStatus(): CameraSession["status"] {
    if (permission === "denied") return "denied"
    return permission === "granted" && isFocused ? viewStatus : "off"
  }

  return {
    status: getStatus(),
    viewProps: {
      isTorchOn,
      // iOS reports readiness also after an error.
      onReady: () => setViewStatus(status => (status === "starting" ? "ready" : status)),
      onError(error) {
        errorLog.recordError("camera.start", error)
        setViewStatus("failed")
      },
    },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera: () => setViewStatus("starting"),
  }
}
