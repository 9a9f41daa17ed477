import ImagePlus from "lucide-react-native/icons/image-plus"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { useImageActions } from "@/lib/editor/useImageActions"

/** For a note without a photo, which has no photo toolbar. */
export function AddPhotoButton({ noteId }: { noteId: string }): ReactNode {
  const { t } = useTranslation()
  const { addImages, isAdding } = useImageActions(noteId, 0)
  return (
    <Button
      label={t("editor.photos.add")}
      icon={ImagePlus}
      size="small"
      isBusy={isAdding}
      onPress={addImages}
      className="mt-1.5 self-start"
    />
  )
}
