import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { Keyboard, useWindowDimensions, View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"

import type { NoteImage } from "@/lib/database/schema"
import { getPhotoHeight } from "@/lib/editor/editorLayout"
import { useEditorStore } from "@/lib/editor/editorStore"
import { getExcerptBounds } from "@/lib/mask/maskBounds"
import { mergeClassNames } from "@/lib/theme/classNames"
import type { NormalizedRect } from "@/lib/zoom/zoomTransform"

import { PhotoCarousel } from "./PhotoCarousel"
import { PhotoToolbar } from "./PhotoToolbar"

interface PhotoPaneProps {
  noteId: string
  /** At least one. */
  images: NoteImage[]
  /** The pane is a column beside the blocks instead of a strip above them. */
  isColumn: boolean
}

/** Returns the excerpt area, or only its line at the caret, or null for the whole page. */
function useFocusBounds(image: NoteImage): NormalizedRect | null {
  const showsExcerptArea = useEditorStore(state => state.lastFocusedBlock === "excerpt")
  const caretBox = useEditorStore(({ focusedField, caretBoxIndex }) =>
    focusedField === "excerpt" && caretBoxIndex !== null ? image.detectedBoxes[caretBoxIndex] : null
  )
  const excerptBounds = getExcerptBounds(image)
  if (!showsExcerptArea || !excerptBounds) return null
  return caretBox ? { ...excerptBounds, y: caretBox.y, h: caretBox.h } : excerptBounds
}

/** Does not scroll with the blocks, so the photo stays in view while the reader types. */
export function PhotoPane({ noteId, images, isColumn }: PhotoPaneProps): ReactNode {
  const navigation = useNavigation()
  const windowHeight = useWindowDimensions().height
  const keyboardHeight = useKeyboardState(state => state.height)
  const focusBounds = useFocusBounds(images[0])

  function openFullScreen(): void {
    Keyboard.dismiss()
    navigation.navigate("NotePhotos", { noteId })
  }

  return (
    <View className={mergeClassNames(isColumn && "flex-1")}>
      <View
        className={mergeClassNames(
          "bg-muted",
          isColumn && "mt-2 ml-4 flex-1 overflow-hidden rounded-lg"
        )}
        style={isColumn ? undefined : { height: getPhotoHeight(windowHeight, keyboardHeight) }}
      >
        <PhotoCarousel images={images} focusBounds={focusBounds} onTap={openFullScreen} />
      </View>
      {(isColumn || keyboardHeight === 0) && <PhotoToolbar noteId={noteId} images={images} />}
    </View>
  )
}
