import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { useCamera } from "@/lib/camera/useCamera"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"
import { useLibrary } from "@/lib/library/LibraryContext"
import { mergeClassNames } from "@/lib/theme/classNames"
import type { BarcodeType } from "@/services/camera"

import { CameraScreen } from "./CameraScreen"
import { Viewfinder } from "./Viewfinder"

const FRAME_CLASSES: Record<BarcodeType, string> = { ean13: "h-32 w-56", qr: "size-52" }

interface BarcodeScannerProps<Value> {
  type: BarcodeType
  title: string
  hint: string
  /** Replaces `hint` once `parseText` has rejected a barcode. */
  rejectionHint: string
  /** Returns null to reject the barcode and continue. */
  parseText: (text: string) => Value | null
  /** Must leave the screen. */
  onResult: (value: Value) => void
}

/** A screen that reads one barcode. */
export function BarcodeScanner<Value>({
  type,
  title,
  hint,
  rejectionHint,
  parseText,
  onResult,
}: BarcodeScannerProps<Value>): ReactNode {
  const { system } = useLibrary()
  const navigation = useNavigation()
  const session = useCamera()
  const [hasRejection, setHasRejection] = useState(false)
  useAnnouncement(hasRejection ? rejectionHint : null)

  function readBarcode(text: string): void {
    // The camera repeats the barcode until its view is removed.
    if (!navigation.isFocused()) return
    const value = parseText(text)
    if (value === null) return setHasRejection(true)
    system.playHaptic("success")
    onResult(value)
  }

  return (
    <CameraScreen session={session} title={title}>
      <Viewfinder session={session} barcodeReader={{ type, onRead: readBarcode }}>
        <View
          pointerEvents="none"
          className={mergeClassNames("rounded-lg border-[3px] border-excerpt", FRAME_CLASSES[type])}
        />
      </Viewfinder>
      <View className="min-h-24 justify-center px-6 py-3">
        {session.status === "ready" && (
          <Text
            variant="secondary"
            color={hasRejection ? "excerpt-foreground" : "foreground"}
            className="text-center"
          >
            {hasRejection ? rejectionHint : hint}
          </Text>
        )}
      </View>
    </CameraScreen>
  )
}
