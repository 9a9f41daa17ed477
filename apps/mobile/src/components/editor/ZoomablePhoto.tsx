import ImageOff from "lucide-react-native/icons/image-off"
import { type ReactNode, useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import Animated from "react-native-reanimated"

import { Icon } from "@/components/ui/Icon"
import { StoredImage } from "@/components/ui/StoredImage"
import { Text } from "@/components/ui/Text"
import type { NoteImage } from "@/lib/database/schema"
import { getFocusTransform, getPhotoLayout } from "@/lib/editor/carouselGeometry"
import type { PhotoFocus } from "@/lib/editor/photoFocus"
import type { Pager } from "@/lib/editor/usePager"
import { usePhotoGestures } from "@/lib/editor/usePhotoGestures"
import { useLibrary } from "@/lib/library/LibraryContext"
import { useZoom } from "@/lib/zoom/useZoom"
import type { Size } from "@/lib/zoom/zoomTransform"

import { WordOutline } from "./WordOutline"

function MissingPhoto(): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-2 px-4">
      <Icon icon={ImageOff} color="muted-foreground" />
      <Text variant="secondary" color="muted-foreground" className="shrink">
        {t("editor.photos.missing")}
      </Text>
    </View>
  )
}

interface ZoomablePhotoProps {
  image: NoteImage
  viewportSize: Size
  /** Null shows the whole photo. */
  focus: PhotoFocus | null
  pager: Pager
  onTap?: () => void
}

export function ZoomablePhoto({
  image,
  viewportSize,
  focus,
  pager,
  onTap,
}: ZoomablePhotoProps): ReactNode {
  const { files } = useLibrary()
  const layout = getPhotoLayout(image, viewportSize)
  const target = getFocusTransform(focus, layout)
  const zoom = useZoom(layout, target)
  const gesture = usePhotoGestures({ zoom, layout, pager, onTap })

  // Depends on numbers only, so that an unrelated render keeps the reader's own zoom.
  const zoomToTarget = useEffectEvent(() => zoom.zoomTo(target))
  useEffect(() => {
    zoomToTarget()
  }, [target.scale, target.x, target.y, viewportSize.width, viewportSize.height])

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="items-center justify-center overflow-hidden"
        style={viewportSize}
      >
        {files.hasFile(image.localUri) ? (
          <>
            <Animated.View style={[layout.contentSize, zoom.animatedStyle]}>
              <StoredImage path={image.localUri} contentFit="fill" isZoomable />
            </Animated.View>
            {focus?.kind === "word" && (
              <WordOutline bounds={focus.bounds} layout={layout} transform={zoom.transform} />
            )}
          </>
        ) : (
          <MissingPhoto />
        )}
      </View>
    </GestureDetector>
  )
}
