import { useNavigation } from "@react-navigation/native"
import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import Highlighter from "lucide-react-native/icons/highlighter"
import ImagePlus from "lucide-react-native/icons/image-plus"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"

import { CaptionButton } from "@/components/ui/CaptionButton"
import { togglePreview, useEditorStore } from "@/lib/editor/editorStore"
import { useDetailCommits } from "@/lib/editor/useDetailCommits"
import { useImageActions } from "@/lib/editor/useImageActions"

interface EditorToolbarProps {
  noteId: string
  imageCount: number
}

/** The frequent actions, with their names. The others are in the header's menu. */
export function EditorToolbar({ noteId, imageCount }: EditorToolbarProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { addImages, isAdding } = useImageActions(noteId, imageCount)
  const { commitDetails } = useDetailCommits()
  const isPreviewVisible = useEditorStore(state => state.isPreviewVisible)

  function switchView(): void {
    void commitDetails()
    Keyboard.dismiss()
    togglePreview()
  }

  return (
    <View className="flex-row flex-wrap px-2">
      {imageCount > 0 && (
        <CaptionButton
          icon={Highlighter}
          label={t("editor.editArea")}
          onPress={() => navigation.navigate("Mask", { mode: "edit", noteId })}
        />
      )}
      <CaptionButton
        icon={ImagePlus}
        label={t("editor.photos.add")}
        isBusy={isAdding}
        onPress={addImages}
      />
      <View className="grow" />
      <CaptionButton
        icon={isPreviewVisible ? EyeOff : Eye}
        label={t("editor.preview.label")}
        accessibilityLabel={t(isPreviewVisible ? "editor.preview.hide" : "editor.preview.show")}
        color={isPreviewVisible ? "thought-foreground" : undefined}
        onPress={switchView}
      />
    </View>
  )
}
