import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStore } from "zustand"

import { BarButton } from "@/components/ui/BarButton"
import { Button } from "@/components/ui/Button"
import { Pressable } from "@/components/ui/Pressable"
import type { Scanner } from "@/lib/capture/useScanner"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"
import { mergeClassNames } from "@/lib/theme/classNames"

interface ShutterBarProps {
  scanner: Scanner
  isCameraReady: boolean
}

export function ShutterBar({ scanner, isCameraReady }: ShutterBarProps): ReactNode {
  const { t } = useTranslation()
  const { scan, shutter, finishScan } = scanner
  const { pages, retakenPhoto } = useStore(scan.store)
  const photoCount = pages.length
  const lastPhoto = pages.at(-1)?.photo ?? null
  useAnnouncement(photoCount > 0 ? t("camera.scan.photo", { position: photoCount }) : null)

  return (
    <View className="flex-row items-center gap-2 px-3 pb-3">
      <View className="flex-1 flex-row justify-center">
        <BarButton
          icon={retakenPhoto ? X : RotateCcw}
          label={t(retakenPhoto ? "camera.scan.cancelRetake" : "camera.scan.retakeLast")}
          isDisabled={photoCount === 0}
          onPress={() => scan.selectRetake(retakenPhoto ? null : lastPhoto)}
        />
      </View>
      <Pressable
        role="button"
        aria-label={t("camera.scan.shutter")}
        disabled={!isCameraReady}
        onPress={shutter.releaseShutter}
        className={mergeClassNames(
          "size-20 rounded-full border-[3px] border-foreground p-[3px] active:p-2",
          !isCameraReady && "opacity-40"
        )}
      >
        <View className="flex-1 rounded-full bg-excerpt" />
      </Pressable>
      <View className="flex-1 items-center">
        <Button
          size="small"
          label={
            photoCount > 0 ? t("camera.scan.doneWithCount", { photoCount }) : t("camera.scan.done")
          }
          isDisabled={photoCount + shutter.pendingCount === 0}
          onPress={finishScan}
          className="max-w-full min-w-24"
        />
      </View>
    </View>
  )
}
