import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { MAX_BAR_FONT_SCALE } from "@/components/ui/Text"
import { TextInput } from "@/components/ui/TextInput"
import { MAX_QUERY_LENGTH } from "@/lib/search/repository"

interface SearchFieldProps {
  query: string
  onChange: (query: string) => void
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="mx-4 flex-row items-center gap-2 rounded-lg bg-muted pl-3.5">
      <Icon icon={Search} color="muted-foreground" />
      <TextInput
        role="searchbox"
        label={t("search.label")}
        placeholder={t("search.placeholder")}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        value={query}
        onChangeText={onChange}
        className="min-h-12 flex-1"
      />
      {query !== "" && (
        <IconButton icon={X} iconSize={18} label={t("search.clear")} onPress={() => onChange("")} />
      )}
    </View>
  )
}
