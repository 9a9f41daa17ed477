import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import Heart from "lucide-react-native/icons/heart"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { Text } from "@/components/ui/Text"

/** The works of docs/credits.md that the app or its server uses at run time. */
export const CREDITS = [
  { use: "recognition", works: "PP-OCR, PaddlePaddle (Apache-2.0)" },
  { use: "handwriting", works: "GNHK (CC BY 4.0) · Make Me a Hanzi (Arphic Public License)" },
  {
    use: "wordLists",
    works: "Common Voice (CC0) · SCOWL, Kevin Atkinson · OpenCC (Apache-2.0)",
  },
  { use: "bookData", works: "Open Library, Internet Archive" },
  { use: "typefaces", works: "Literata · Inter (SIL Open Font License 1.1)" },
  { use: "icons", works: "Lucide (ISC)" },
  { use: "framework", works: "React Native · Expo (MIT)" },
] as const

export function CreditsRow(): ReactNode {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <Row
      title={t("settings.about.credits.title")}
      leading={<Icon icon={Heart} />}
      trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      {isExpanded && (
        <View className="gap-2 pl-8">
          {CREDITS.map(({ use, works }) => (
            <View key={use} accessible>
              <Text variant="captionStrong">{t(`settings.about.credits.${use}`)}</Text>
              <Text variant="caption" color="muted-foreground">
                {works}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Row>
  )
}
