import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import SquarePen from "lucide-react-native/icons/square-pen"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"
import { useCapture } from "@/lib/capture/useCapture"

const SIDE_BUTTON_CLASSES = "size-14 rounded-xl bg-muted"

interface CaptureBarProps {
  bookId: string
  onTypeNote: () => void
}

/** The three ways to add a note. */
export function CaptureBar({ bookId, onTypeNote }: CaptureBarProps): ReactNode {
  const { t } = useTranslation()
  const { capturePage, importPages } = useCapture()
  return (
    <View className="flex-row items-center gap-3 px-4 pt-2 pb-3">
      <IconButton
        icon={Images}
        label={t("notes.importPhotos")}
        onPress={() => importPages(bookId)}
        className={SIDE_BUTTON_CLASSES}
      />
      <IconButton
        icon={SquarePen}
        label={t("notes.typeNote")}
        onPress={onTypeNote}
        className={SIDE_BUTTON_CLASSES}
      />
      <Button
        variant="primary"
        icon={Camera}
        label={t("notes.capture")}
        onPress={() => capturePage(bookId)}
        className="flex-1"
      />
    </View>
  )
}
