import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { Keyboard, useWindowDimensions, View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"

import type { Note, NoteImage } from "@/lib/database/schema"
import { getPhotoHeight } from "@/lib/editor/editorLayout"
import { useEditorStore } from "@/lib/editor/editorStore"
import { getOverviewFocus, type PhotoFocus } from "@/lib/editor/photoFocus"
import { mergeClassNames } from "@/lib/theme/classNames"

import { EditorToolbar } from "./EditorToolbar"
import { PhotoCarousel } from "./PhotoCarousel"
import { PhotoPosition } from "./PhotoPosition"

interface PhotoPaneProps {
  note: Note
  /** At least one. */
  images: NoteImage[]
  /** The pane is a column beside the blocks instead of a strip above them. */
  isColumn: boolean
}

/** Returns, for each image, the word at the caret or else the overview. */
function usePhotoFocuses(note: Note, images: NoteImage[]): (PhotoFocus | null)[] {
  const wordFocus = useEditorStore(
    ({ focusedField, caretWords }) => focusedField && caretWords[focusedField]?.focus
  )
  const overviews = images.map(image => getOverviewFocus({ ...note, images }, image))
  return images.map((image, index) =>
    image.id === wordFocus?.imageId ? wordFocus : overviews[index]
  )
}

/** Does not scroll with the blocks, so the photo stays in view while the reader types. */
export function PhotoPane({ note, images, isColumn }: PhotoPaneProps): ReactNode {
  const navigation = useNavigation()
  const windowHeight = useWindowDimensions().height
  const keyboardHeight = useKeyboardState(state => state.height)
  const hasControls = isColumn || keyboardHeight === 0
  const focuses = usePhotoFocuses(note, images)

  function openFullScreen(): void {
    Keyboard.dismiss()
    navigation.navigate("NotePhotos", { noteId: note.id })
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
        <PhotoCarousel images={images} focuses={focuses} onTap={openFullScreen} />
        {hasControls && images.length > 1 && (
          <View className="absolute right-2 bottom-0">
            <PhotoPosition imageCount={images.length} />
          </View>
        )}
      </View>
      {hasControls && <EditorToolbar noteId={note.id} imageCount={images.length} />}
    </View>
  )
}
