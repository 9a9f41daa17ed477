import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated from "react-native-reanimated"

import type { NoteImage } from "@/lib/database/schema"
import { selectImage, useImageIndex } from "@/lib/editor/editorStore"
import type { PhotoFocus } from "@/lib/editor/photoFocus"
import { usePager } from "@/lib/editor/usePager"
import { useViewportSize } from "@/lib/zoom/useViewportSize"
import type { Size } from "@/lib/zoom/zoomTransform"

import { ZoomablePhoto } from "./ZoomablePhoto"

interface PhotoCarouselProps {
  images: NoteImage[]
  /** What each image zooms to. One without an entry is shown whole. */
  focuses?: (PhotoFocus | null)[]
  onTap?: () => void
}

function PhotoRow({
  images,
  focuses,
  onTap,
  viewportSize,
}: PhotoCarouselProps & { viewportSize: Size }): ReactNode {
  const visibleIndex = useImageIndex(images.length)
  const pager = usePager({
    pageIndex: visibleIndex,
    pageCount: images.length,
    pageWidth: viewportSize.width,
    onPageChange: selectImage,
  })
  return (
    <Animated.View style={[{ position: "absolute", flexDirection: "row" }, pager.rowStyle]}>
      {images.map((image, imageIndex) => (
        <View key={image.id} style={viewportSize}>
          {/* A decoded photo takes 12 MB, so only the visible one and its neighbors load. */}
          {Math.abs(imageIndex - visibleIndex) <= 1 && (
            <ZoomablePhoto
              image={image}
              viewportSize={viewportSize}
              focus={focuses?.[imageIndex] ?? null}
              pager={pager}
              onTap={onTap}
            />
          )}
        </View>
      ))}
    </Animated.View>
  )
}

/** A note's photos, one at a time. Fills its parent. */
export function PhotoCarousel(props: PhotoCarouselProps): ReactNode {
  const { t } = useTranslation()
  const { viewportSize, measureViewport } = useViewportSize()
  return (
    <View
      accessible
      role="img"
      aria-label={t("editor.photos.label")}
      onLayout={measureViewport}
      className="flex-1 overflow-hidden"
    >
      {viewportSize && <PhotoRow {...props} viewportSize={viewportSize} />}
    </View>
  )
}
