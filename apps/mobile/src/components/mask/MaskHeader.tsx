import { useNavigation } from "@react-navigation/native"
import X from "lucide-react-native/icons/x"
import type { ComponentProps, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Header } from "@/components/ui/Header"
import { IconButton } from "@/components/ui/IconButton"

export function MaskHeader(props: Omit<ComponentProps<typeof Header>, "leading">): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Header
      leading={
        <IconButton
          icon={X}
          iconSize={24}
          label={t("common.close")}
          onPress={() => navigation.goBack()}
        />
      }
      {...props}
    />
  )
}
