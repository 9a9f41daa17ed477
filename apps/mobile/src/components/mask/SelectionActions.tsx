import RefreshCw from "lucide-react-native/icons/refresh-cw"
import ScanText from "lucide-react-native/icons/scan-text"
import type { Dispatch, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { canClear, type MaskAction, type MaskDraft } from "@/lib/mask/maskDraft"
import type { PassageDetection } from "@/lib/mask/usePassageDetection"

const BUTTON_PROPS = { variant: "plain", size: "small" } as const

interface SelectionActionsProps {
  draft: MaskDraft
  dispatch: Dispatch<MaskAction>
  detection: PassageDetection
  onSkip?: () => void
}

/** "Use detected", or the action that would produce a detection result. */
function DetectionButton({ draft, dispatch, detection }: SelectionActionsProps): ReactNode {
  const { t } = useTranslation()
  if (detection.status === "off") {
    return (
      <Button
        {...BUTTON_PROPS}
        icon={ScanText}
        label={t("mask.enableRecognition")}
        onPress={detection.requestConsent}
      />
    )
  }
  if (detection.status === "failed") {
    return (
      <Button
        {...BUTTON_PROPS}
        icon={RefreshCw}
        label={t("common.tryAgain")}
        onPress={detection.retry}
      />
    )
  }
  return (
    <Button
      {...BUTTON_PROPS}
      icon={ScanText}
      label={t("mask.useDetected")}
      isBusy={detection.status === "running"}
      isDisabled={draft.boxes.length === 0}
      onPress={() => dispatch({ type: "useDetected" })}
    />
  )
}

export function SelectionActions(props: SelectionActionsProps): ReactNode {
  const { t } = useTranslation()
  const { draft, dispatch, onSkip } = props
  return (
    <View className="flex-row items-center px-1">
      <View className="flex-1 items-start">
        <DetectionButton {...props} />
      </View>
      <Button
        {...BUTTON_PROPS}
        label={t("mask.clear")}
        isDisabled={!canClear(draft)}
        onPress={() => dispatch({ type: "clear" })}
      />
      {onSkip && <Button {...BUTTON_PROPS} label={t("mask.skip")} onPress={onSkip} />}
    </View>
  )
}
