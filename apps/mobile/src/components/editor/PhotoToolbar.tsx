import { useNavigation } from "@react-navigation/native"
import Highlighter from "lucide-react-native/icons/highlighter"
import ImageMinus from "lucide-react-native/icons/image-minus"
import ImagePlus from "lucide-react-native/icons/image-plus"
import Maximize2 from "lucide-react-native/icons/maximize-2"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { Spinner } from "@/components/ui/Spinner"
import type { NoteImage } from "@/lib/database/schema"
import { useImageIndex } from "@/lib/editor/editorStore"
import { useImageActions } from "@/lib/editor/useImageActions"

import { PhotoPosition } from "./PhotoPosition"

const BUTTON_APPEARANCE = { color: "muted-foreground", iconSize: 20 } as const

interface PhotoToolbarProps {
  noteId: string
  images: NoteImage[]
}

export function PhotoToolbar({ noteId, images }: PhotoToolbarProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const imageIndex = useImageIndex(images.length)
  const actions = useImageActions(noteId, images.length)

  return (
    <View className="flex-row items-center pt-1 pr-1 pl-4">
      <View className="flex-1 flex-row items-center gap-2">
        <PhotoPosition imageCount={images.length} />
        {actions.isAdding && <Spinner label={t("editor.photos.adding")} />}
      </View>
      {imageIndex === 0 && (
        <IconButton
          {...BUTTON_APPEARANCE}
          icon={Highlighter}
          label={t("editor.editArea")}
          onPress={() => navigation.navigate("Mask", { mode: "edit", noteId })}
        />
      )}
      <IconButton
        {...BUTTON_APPEARANCE}
        icon={ImagePlus}
        label={t("editor.photos.add")}
        isDisabled={actions.isAdding}
        onPress={actions.addImages}
      />
      <IconButton
        {...BUTTON_APPEARANCE}
        icon={ImageMinus}
        label={t("editor.photos.remove")}
        onPress={() => actions.removeImage(images[imageIndex])}
      />
      <IconButton
        {...BUTTON_APPEARANCE}
        icon={Maximize2}
        label={t("editor.photos.fullScreen")}
        onPress={() => navigation.navigate("NotePhotos", { noteId })}
      />
    </View>
  )
}
