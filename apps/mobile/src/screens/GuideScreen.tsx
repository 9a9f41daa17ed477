import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { NumberedSteps } from "@/components/guide/NumberedSteps"
import { ServerSteps } from "@/components/guide/ServerSteps"
import { Button } from "@/components/ui/Button"
import { Header } from "@/components/ui/Header"
import { READABLE_WIDTH_CLASSES, Screen } from "@/components/ui/Screen"
import { Text } from "@/components/ui/Text"
import { useServerUrl } from "@/lib/server/queries"
import { formatServerName } from "@/lib/server/serverAddress"
import { mergeClassNames } from "@/lib/theme/classNames"
import type { RootScreenProps } from "@/navigation/routes"

const NOTE_STEPS = ["capture", "confirm", "correct", "export"] as const

function Chapter({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-3">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </View>
  )
}

/** The essentials of docs/user-guide.md. They are in the app, so they need no address or network. */
export function GuideScreen({ navigation }: RootScreenProps<"Guide">): ReactNode {
  const { t } = useTranslation()
  const serverUrl = useServerUrl()
  return (
    <Screen>
      <Header title={t("guide.title")} />
      <ScrollView
        tabIndex={0}
        contentContainerClassName={mergeClassNames(READABLE_WIDTH_CLASSES, "gap-8 px-4 pt-2 pb-6")}
      >
        <Chapter title={t("guide.recognition.title")}>
          <Text variant="secondary">
            {serverUrl === null
              ? t("guide.recognition.noServer")
              : t("guide.recognition.hasServer", { server: formatServerName(serverUrl) })}
          </Text>
          {serverUrl === null && <ServerSteps />}
          <Button
            variant={serverUrl === null ? "primary" : "secondary"}
            label={t(serverUrl === null ? "recognition.noServer.open" : "guide.recognition.change")}
            onPress={() => navigation.navigate("Server")}
            className="mt-1"
          />
        </Chapter>
        <Chapter title={t("guide.note.title")}>
          <NumberedSteps steps={NOTE_STEPS.map(step => ({ text: t(`guide.note.${step}`) }))} />
        </Chapter>
      </ScrollView>
    </Screen>
  )
}
