import { useNavigation } from "@react-navigation/native"
import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import Plus from "lucide-react-native/icons/plus"
import ScanText from "lucide-react-native/icons/scan-text"
import SquarePen from "lucide-react-native/icons/square-pen"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"
import { useCapture } from "@/lib/capture/useCapture"
import { useTypedNote } from "@/lib/editor/useTypedNote"
import { type MenuAction, showActionMenu } from "@/lib/feedback/dialog"

/** The ways to add a note. Capture wraps to a row of its own if they do not fit. */
export function CaptureBar({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { capturePage, importPages } = useCapture()
  const openTypedNote = useTypedNote()
  const otherActions: MenuAction[] = [
    { label: t("notes.importPhotos"), icon: Images, onPress: () => importPages(bookId) },
    { label: t("notes.typeNote"), icon: SquarePen, onPress: () => openTypedNote(bookId) },
  ]
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pt-2 pb-3">
      <IconButton
        icon={Plus}
        label={t("notes.more.action")}
        onPress={() => showActionMenu(t("notes.more.title"), otherActions)}
        className="h-13 w-12 self-center rounded-xl bg-muted"
      />
      <Button
        isInBar
        icon={ScanText}
        label={t("camera.scan.label")}
        accessibilityLabel={t("camera.scan.action")}
        onPress={() => navigation.navigate("Scan", { bookId })}
        className="grow justify-center"
      />
      <Button
        isInBar
        variant="primary"
        icon={Camera}
        label={t("notes.capture")}
        onPress={() => capturePage(bookId)}
        className="grow-[12]"
      />
    </View>
  )
}
