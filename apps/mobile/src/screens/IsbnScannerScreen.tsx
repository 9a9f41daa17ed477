import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { BarcodeScanner } from "@/components/camera/BarcodeScanner"
import { parseIsbnBarcode } from "@/lib/books/bookForm"
import type { RootScreenProps } from "@/navigation/routes"

export function IsbnScannerScreen({ navigation }: RootScreenProps<"IsbnScanner">): ReactNode {
  const { t } = useTranslation()
  return (
    <BarcodeScanner
      type="ean13"
      title={t("camera.isbn.action")}
      hint={t("camera.isbn.hint")}
      rejectionHint={t("camera.isbn.rejectionHint")}
      parseText={parseIsbnBarcode}
      onResult={scannedIsbn => navigation.popTo("BookForm", { scannedIsbn }, { merge: true })}
    />
  )
}
