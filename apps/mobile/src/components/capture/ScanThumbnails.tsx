import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import Trash from "lucide-react-native/icons/trash"
import { type ComponentRef, type ReactNode, useRef } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { useStore } from "zustand"

import { Icon } from "@/components/ui/Icon"
import { Pressable } from "@/components/ui/Pressable"
import { Spinner } from "@/components/ui/Spinner"
import { StoredImage } from "@/components/ui/StoredImage"
import { Text } from "@/components/ui/Text"
import type { ScannedPage } from "@/lib/capture/scanSession"
import type { Scanner } from "@/lib/capture/useScanner"
import { showActionMenu } from "@/lib/feedback/dialog"

/** The strip has a fixed height, so that the viewfinder keeps its size. */
const MAX_LABEL_SCALE = 1.2

interface ThumbnailProps {
  scanner: Scanner
  page: ScannedPage
  position: number
}

function Thumbnail({ scanner: { scan, canDetect }, page, position }: ThumbnailProps): ReactNode {
  const { t } = useTranslation()
  const { photo, pageLabel, detectionStatus } = page
  const isRetaken = useStore(scan.store, state => state.retakenPhoto === photo)
  const pageText = pageLabel === null ? "" : t("common.page", { page: pageLabel })
  const label = [t("camera.scan.photo", { position }), pageText].filter(Boolean).join(", ")

  function showOptions(): Promise<void> {
    return showActionMenu(label, [
      { label: t("camera.scan.retake"), icon: RotateCcw, onPress: () => scan.selectRetake(photo) },
      {
        label: t("editor.photos.remove"),
        icon: Trash,
        variant: "destructive",
        onPress: () => scan.discardPhotos([photo]),
      },
    ])
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={showOptions}
      className="min-w-11 items-center active:opacity-60"
    >
      <View className="h-[58px] w-11 overflow-hidden rounded-sm bg-muted">
        <StoredImage path={photo.path} />
        {isRetaken && (
          <View className="flex-1 items-center justify-center rounded-sm border-2 border-excerpt bg-background/70">
            <Icon icon={RotateCcw} color="excerpt" />
          </View>
        )}
      </View>
      <View className="h-6 justify-center">
        {canDetect && detectionStatus !== "finished" ? (
          <View className="scale-75">
            <Spinner />
          </View>
        ) : (
          <Text variant="caption" color="muted-foreground" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {pageText}
          </Text>
        )}
      </View>
    </Pressable>
  )
}

/** The scanned pages with their page numbers. The newest stays in view. */
export function ScanThumbnails({ scanner }: { scanner: Scanner }): ReactNode {
  const { t } = useTranslation()
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null)
  const { pages, retakenPhoto } = useStore(scanner.scan.store)
  const isAdding = scanner.shutter.pendingCount > 0 && retakenPhoto === null

  return (
    <View className="h-[94px] justify-center">
      {pages.length === 0 && !isAdding ? (
        <Text
          variant="secondary"
          color="muted-foreground"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          className="px-6 text-center"
        >
          {t("camera.scan.empty")}
        </Text>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
          contentContainerClassName="gap-2.5 px-4 pt-3"
        >
          {pages.map((page, index) => (
            <Thumbnail key={page.photo.path} scanner={scanner} page={page} position={index + 1} />
          ))}
          {isAdding && (
            <View className="h-[58px] w-11 justify-center rounded-sm bg-muted">
              <Spinner label={t("camera.scan.taking")} />
            </View>
          )}
        </ScrollView>
      )}
    </View>
  )
}
