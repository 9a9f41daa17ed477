import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Server from "lucide-react-native/icons/server"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Pressable } from "@/components/ui/Pressable"
import { Text } from "@/components/ui/Text"
import { useServerUrl } from "@/lib/server/queries"
import { formatServerName } from "@/lib/server/serverAddress"

/** Tells a new reader what recognition needs, and opens the guide. */
export function RecognitionNotice(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const serverUrl = useServerUrl()
  const key = serverUrl === null ? "guide.notice.noServer" : "guide.notice.hasServer"
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Guide")}
      className="flex-row gap-3 rounded-lg bg-muted px-3.5 py-3 active:opacity-60"
    >
      <Icon icon={serverUrl === null ? Server : ShieldCheck} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{t(`${key}.title`)}</Text>
        <Text variant="caption" color="muted-foreground">
          {t(`${key}.message`, { server: formatServerName(serverUrl ?? "") })}
        </Text>
        <View className="flex-row items-center pt-0.5">
          <Text variant="captionStrong">{t("guide.open")}</Text>
          <Icon icon={ChevronRight} size={16} />
        </View>
      </View>
    </Pressable>
  )
}
