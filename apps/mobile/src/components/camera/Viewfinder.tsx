import CameraOff from "lucide-react-native/icons/camera-off"
import Settings from "lucide-react-native/icons/settings"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Spinner } from "@/components/ui/Spinner"
import type { CameraSession } from "@/lib/camera/useCamera"
import { useLibrary } from "@/lib/library/LibraryContext"
import { useViewportSize } from "@/lib/zoom/useViewportSize"
import { fitSize } from "@/lib/zoom/zoomTransform"
import type { CameraViewProps } from "@/services/camera"

const PORTRAIT_RATIO = { width: 3, height: 4 }
const LANDSCAPE_RATIO = { width: 4, height: 3 }

interface ViewfinderProps extends Pick<CameraViewProps, "ref" | "barcodeReader"> {
  session: CameraSession
  /** A button that continues without the camera, if that is denied or has failed. */
  fallbackAction?: ReactNode
  /** Centered over the picture. */
  children?: ReactNode
}

function CameraProblem({ session, fallbackAction }: ViewfinderProps): ReactNode {
  const { t } = useTranslation()
  const { system } = useLibrary()
  const problem = session.status === "denied" ? "denied" : "failed"
  const remedy =
    problem === "denied"
      ? { icon: Settings, label: t("capture.denied.openSettings"), onPress: system.openAppSettings }
      : { label: t("common.tryAgain"), onPress: session.restartCamera }
  return (
    <EmptyState
      icon={CameraOff}
      title={t(`camera.${problem}.title`)}
      message={t(`camera.${problem}.message`)}
      action={
        <View className="gap-3">
          <Button variant="primary" {...remedy} />
          {fallbackAction}
        </View>
      }
    />
  )
}

/** The camera's whole picture, as large as it fits, or the reason why there is none. */
export function Viewfinder({
  session,
  fallbackAction,
  children,
  ...viewProps
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation()
  const { camera } = useLibrary()
  const { viewportSize, measureViewport } = useViewportSize()
  const windowSize = useWindowDimensions()
  const ratio = windowSize.width > windowSize.height ? LANDSCAPE_RATIO : PORTRAIT_RATIO
  const { status } = session

  if (status === "denied" || status === "failed") {
    return <CameraProblem session={session} fallbackAction={fallbackAction} />
  }
  return (
    <View
      testID="viewfinder"
      onLayout={measureViewport}
      className="flex-1 items-center justify-center"
    >
      {viewportSize && status !== "off" && (
        <View className="absolute overflow-hidden bg-muted" style={fitSize(ratio, viewportSize)}>
          <camera.View {...viewProps} {...session.viewProps} />
        </View>
      )}
      {status === "ready" ? children : <Spinner label={t("camera.starting")} />}
    </View>
  )
}
