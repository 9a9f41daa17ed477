import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { BarcodeScanner } from "@/components/camera/BarcodeScanner"
import { parseServerQrCode } from "@/lib/server/serverAddress"
import type { RootScreenProps } from "@/navigation/routes"

export function ServerScannerScreen({ navigation }: RootScreenProps<"ServerScanner">): ReactNode {
  const { t } = useTranslation()
  return (
    <BarcodeScanner
      type="qr"
      title={t("camera.server.action")}
      hint={t("camera.server.hint")}
      rejectionHint={t("camera.server.rejectionHint")}
      parseText={parseServerQrCode}
      onResult={scannedUrl => navigation.popTo("Server", { scannedUrl })}
    />
  )
}
