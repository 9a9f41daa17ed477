import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import { cancelTransfer, useTransferStore } from "@/lib/backup/transferStore"

function TransferProgress({ label }: { label: string }): ReactNode {
  const percent = useTransferStore(state => Math.round(state.progress * 100))
  return (
    <View className="gap-1.5">
      <ProgressBar label={label} progress={percent / 100} />
      <Text aria-hidden variant="captionStrong" color="muted-foreground" className="text-right">
        {percent}%
      </Text>
    </View>
  )
}

/** Shows the running backup or restore. */
export function TransferSheet(): ReactNode {
  const { t } = useTranslation()
  const kind = useTransferStore(state => state.kind)
  const isOpen = useTransferStore(state => state.isSheetOpen)
  const title = t(`backup.${kind}.running`)
  return (
    <Sheet
      isOpen={isOpen}
      onClose={cancelTransfer}
      canCloseByGesture={false}
      title={title}
      message={t(`backup.${kind}.hint`)}
    >
      <TransferProgress label={title} />
      <Button label={t("common.cancel")} onPress={cancelTransfer} />
    </Sheet>
  )
}
