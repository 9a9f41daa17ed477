import RefreshCw from "lucide-react-native/icons/refresh-cw"
import ScanText from "lucide-react-native/icons/scan-text"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Button } from "@/components/ui/Button"
import { Spinner } from "@/components/ui/Spinner"
import { Text } from "@/components/ui/Text"
import type { ResolvedMask } from "@/lib/mask/resolveMask"
import type { PassageDetection } from "@/lib/mask/usePassageDetection"
import type { PageTextStatus } from "@/lib/mask/useResolvedMask"

import { SelectedText } from "./SelectedText"

/** The header, the toolbar and the Confirm bar. */
const BAR_HEIGHTS_PT = 176
const MIN_HEIGHT_PT = 88
const MAX_HEIGHT_PT = 156

interface SelectionPanelProps {
  mask: ResolvedMask
  detection: PassageDetection
  pageTextStatus: PageTextStatus
  /** The page has print in a script that the server cannot read. */
  hasUnreadableText: boolean
  /** A control below the text. */
  children?: ReactNode
}

type HintProps = Omit<SelectionPanelProps, "children">

function getHintKey({
  mask,
  detection,
  pageTextStatus,
  hasUnreadableText,
}: HintProps): "off" | "unreadable" | "tapHint" | "paintHint" | "readLater" {
  if (detection.status === "off") return "off"
  if (hasUnreadableText) return "unreadable"
  if (pageTextStatus !== "unavailable") return "tapHint"
  return mask.unresolvedEdits.length > 0 ? "readLater" : "paintHint"
}

/** Says what to do while there is no text, with the action that would bring some. */
function Hint(props: HintProps): ReactNode {
  const { t } = useTranslation()
  const { status, requestConsent, retry } = props.detection
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow items-center justify-center gap-2"
    >
      <Text variant="secondary" color="muted-foreground" className="text-center">
        {t(`mask.preview.${getHintKey(props)}`)}
      </Text>
      {status === "off" && (
        <Button
          size="small"
          icon={ScanText}
          label={t("mask.enableRecognition")}
          onPress={requestConsent}
        />
      )}
      {status === "failed" && (
        <Button size="small" icon={RefreshCw} label={t("common.tryAgain")} onPress={retry} />
      )}
    </ScrollView>
  )
}

function ReadingIndicator(): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="my-auto min-h-11 flex-row items-center justify-center gap-2">
      <Spinner color="muted-foreground" />
      <Text variant="secondary" color="muted-foreground">
        {t("mask.preview.reading")}
      </Text>
    </View>
  )
}

/**
 * Shows the selected text. Its height leaves half the window to the photo, and does not depend on
 * its content, so the photo never moves between two taps.
 */
export function SelectionPanel({ children, ...props }: SelectionPanelProps): ReactNode {
  const insets = useSafeAreaInsets()
  const availableHeight =
    useWindowDimensions().height / 2 - insets.top - insets.bottom - BAR_HEIGHTS_PT
  const height = Math.min(Math.max(availableHeight, MIN_HEIGHT_PT), MAX_HEIGHT_PT)
  const { passages, unresolvedEdits } = props.mask
  const texts = passages.flatMap(passage => passage.text ?? [])
  const isReading = props.pageTextStatus === "running" && unresolvedEdits.length > 0

  return (
    <View className="gap-1 px-4 pt-2.5 pb-1.5" style={{ height }}>
      {texts.length > 0 && <SelectedText texts={texts} />}
      {texts.length === 0 && !isReading && <Hint {...props} />}
      {isReading ? <ReadingIndicator /> : children}
    </View>
  )
}
