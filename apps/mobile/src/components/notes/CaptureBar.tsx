import { useNavigation } from "@react-navigation/native"
import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import ScanText from "lucide-react-native/icons/scan-text"
import SquarePen from "lucide-react-native/icons/square-pen"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BarButton } from "@/components/ui/BarButton"
import { Button } from "@/components/ui/Button"
import { useCapture } from "@/lib/capture/useCapture"

interface CaptureBarProps {
  bookId: string
  onTypeNote: () => void
}

/** The ways to add a note. With large text, Capture wraps to a row of its own. */
export function CaptureBar({ bookId, onTypeNote }: CaptureBarProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { capturePage, importPages } = useCapture()
  return (
    <View className="flex-row flex-wrap items-center gap-2 px-4 pt-2 pb-3">
      <View className="w-36 grow flex-row justify-center rounded-xl bg-muted px-1">
        <BarButton
          icon={SquarePen}
          label={t("notes.shortLabels.type")}
          aria-label={t("notes.typeNote")}
          onPress={onTypeNote}
        />
        <BarButton
          icon={Images}
          label={t("notes.shortLabels.import")}
          aria-label={t("notes.importPhotos")}
          onPress={() => importPages(bookId)}
        />
        <BarButton
          icon={ScanText}
          label={t("notes.shortLabels.scan")}
          aria-label={t("camera.scan.action")}
          onPress={() => navigation.navigate("Scan", { bookId })}
        />
      </View>
      <Button
        variant="primary"
        icon={Camera}
        label={t("notes.capture")}
        onPress={() => capturePage(bookId)}
        className="grow"
      />
    </View>
  )
}
