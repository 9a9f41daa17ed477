import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"
import type { ConnectionStatus } from "@/lib/server/connectionTest"

export function ConnectionResult({ status }: { status: ConnectionStatus }): ReactNode {
  const { t } = useTranslation()
  const isConnected = status === "connected"
  const color = isConnected ? "success-foreground" : "destructive-foreground"
  const explanation = t(`settings.server.explanation.${status}`)
  useAnnouncement(explanation)

  return (
    <View role="status" className="flex-row gap-3 rounded-lg border border-border bg-card p-3.5">
      <Icon icon={isConnected ? CircleCheck : CircleAlert} color={color} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" color={color}>
          {t(`settings.server.status.${status}`)}
        </Text>
        <Text variant="caption" color="muted-foreground">
          {explanation}
        </Text>
      </View>
    </View>
  )
}
