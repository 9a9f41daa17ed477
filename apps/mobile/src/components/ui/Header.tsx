import { useNavigation } from "@react-navigation/native"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { mergeClassNames } from "@/lib/theme/classNames"

import { IconButton } from "./IconButton"
import { MAX_BAR_FONT_SCALE, Text } from "./Text"

function BackButton(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <IconButton
      icon={ChevronLeft}
      iconSize={26}
      label={t("common.back")}
      onPress={() => navigation.goBack()}
    />
  )
}

interface HeaderProps {
  title?: string
  subtitle?: string
  /** Defaults to the back button. */
  leading?: ReactNode
  trailing?: ReactNode
  isTitleCentered?: boolean
}

/** The top bar of a stack screen. */
export function Header({
  title,
  subtitle,
  leading,
  trailing,
  isTitleCentered = false,
}: HeaderProps): ReactNode {
  const sideClassName = mergeClassNames("flex-row items-center", isTitleCentered && "min-w-20")
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1">
      <View className={sideClassName}>{leading ?? <BackButton />}</View>
      <View className={mergeClassNames("flex-1", isTitleCentered && "items-center")}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="muted-foreground"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View className={mergeClassNames(sideClassName, "justify-end")}>{trailing}</View>
    </View>
  )
}

/** On a narrower screen the display size leaves no room for a button beside the title. */
const MIN_DISPLAY_TITLE_WIDTH_PT = 350

/** The large title of a tab. */
export function TabHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactNode {
  const isNarrow = useWindowDimensions().width < MIN_DISPLAY_TITLE_WIDTH_PT
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 pt-4 pb-3">
      <Text
        role="heading"
        variant={isNarrow ? "title" : "display"}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </Text>
      {trailing}
    </View>
  )
}
