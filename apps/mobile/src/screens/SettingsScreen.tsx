import { useScrollToTop } from "@react-navigation/native"
import { type ComponentRef, type ReactNode, useRef } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { LibrarySection } from "@/components/backup/LibrarySection"
import { AboutSection } from "@/components/settings/AboutSection"
import { AppearanceSection } from "@/components/settings/AppearanceSection"
import { RecognitionSection } from "@/components/settings/RecognitionSection"
import { TabHeader } from "@/components/ui/Header"
import { READABLE_WIDTH_CLASSES, Screen } from "@/components/ui/Screen"
import { VaultSection } from "@/components/vault/VaultSection"
import { useLibrary } from "@/lib/library/LibraryContext"

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const library = useLibrary()
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null)
  useScrollToTop(scrollRef)
  return (
    <Screen hasTabBar>
      <ScrollView ref={scrollRef} contentContainerClassName={READABLE_WIDTH_CLASSES}>
        <TabHeader title={t("common.tabs.settings")} />
        <View className="gap-5 px-4 pb-6">
          <VaultSection />
          <RecognitionSection />
          <AppearanceSection />
          <LibrarySection />
          <AboutSection services={library} />
        </View>
      </ScrollView>
    </Screen>
  )
}
