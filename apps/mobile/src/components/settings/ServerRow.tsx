import { useIsFocused, useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { Text } from "@/components/ui/Text"
import { useIsConnected } from "@/lib/recognition/useIsConnected"
import { useConnectionStatus, useServerUrl } from "@/lib/server/queries"
import { formatServerName } from "@/lib/server/serverAddress"

export function ServerRow(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const serverUrl = useServerUrl()
  const isFocused = useIsFocused()
  const isConnected = useIsConnected()
  const checkedStatus = useConnectionStatus(isFocused && isConnected)
  const status = isConnected ? checkedStatus : "offline"

  return (
    <Row
      title={t("settings.server.title")}
      subtitle={serverUrl === null ? t("settings.server.notSet") : formatServerName(serverUrl)}
      detail={
        status !== null && (
          <Text
            variant="caption"
            color={status === "connected" ? "success-foreground" : "muted-foreground"}
          >
            {t(`settings.server.status.${status}`)}
          </Text>
        )
      }
      trailing={<Icon icon={ChevronRight} />}
      onPress={() => navigation.navigate("Server")}
    />
  )
}
