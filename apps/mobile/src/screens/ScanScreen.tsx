import Images from "lucide-react-native/icons/images"
import { type ReactNode, useRef } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStore } from "zustand"

import { CameraScreen } from "@/components/camera/CameraScreen"
import { Viewfinder } from "@/components/camera/Viewfinder"
import { ScanThumbnails } from "@/components/capture/ScanThumbnails"
import { ShutterBar } from "@/components/capture/ShutterBar"
import { Button } from "@/components/ui/Button"
import { READABLE_WIDTH_CLASSES } from "@/components/ui/Screen"
import { useBook } from "@/lib/books/queries"
import { useCamera } from "@/lib/camera/useCamera"
import { useCapture } from "@/lib/capture/useCapture"
import { useScanner } from "@/lib/capture/useScanner"
import type { RootScreenProps } from "@/navigation/routes"
import type { CameraHandle } from "@/services/camera"

export function ScanScreen({ route, navigation }: RootScreenProps<"Scan">): ReactNode {
  const { bookId } = route.params
  const { t } = useTranslation()
  const book = useBook(bookId)
  const { importPages } = useCapture()
  const cameraRef = useRef<CameraHandle>(null)
  const session = useCamera()
  const isCameraReady = session.status === "ready"
  const scanner = useScanner(bookId, cameraRef, isCameraReady)
  const { pages, retakenPhoto } = useStore(scanner.scan.store)
  const hasProblem = session.status === "denied" || session.status === "failed"

  function importFromLibrary(): Promise<void> {
    navigation.goBack()
    return importPages(bookId)
  }

  const libraryButton = (
    <Button
      icon={Images}
      label={t("capture.denied.chooseFromLibrary")}
      onPress={importFromLibrary}
    />
  )
  return (
    <CameraScreen
      session={session}
      title={book?.title ?? ""}
      hint={t(retakenPhoto ? "camera.scan.retakeHint" : "camera.scan.hint")}
    >
      <Viewfinder
        ref={cameraRef}
        session={session}
        fallbackAction={pages.length === 0 && libraryButton}
      />
      {(!hasProblem || pages.length > 0) && (
        <View className={READABLE_WIDTH_CLASSES}>
          <ScanThumbnails scanner={scanner} />
          <ShutterBar scanner={scanner} isCameraReady={isCameraReady} />
        </View>
      )}
    </CameraScreen>
  )
}
