import { StatusBar } from "expo-status-bar"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ScopedTheme } from "uniwind"

import { PhotoCarousel } from "@/components/editor/PhotoCarousel"
import { PhotoPosition } from "@/components/editor/PhotoPosition"
import { Header } from "@/components/ui/Header"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { useNoteImages } from "@/lib/editor/queries"
import type { RootScreenProps } from "@/navigation/routes"

/** A note's photos at full size. */
export function NotePhotosScreen({ navigation, route }: RootScreenProps<"NotePhotos">): ReactNode {
  const { t } = useTranslation()
  const images = useNoteImages(route.params.noteId)

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <ScopedTheme theme="dark">
      <StatusBar style="light" />
      <Screen>
        <Header
          leading={<IconButton icon={X} label={t("common.close")} onPress={closeScreen} />}
          trailing={
            <View className="pr-3">
              <PhotoPosition imageCount={images.length} />
            </View>
          }
        />
        <PhotoCarousel images={images} onTap={closeScreen} />
      </Screen>
    </ScopedTheme>
  )
}
