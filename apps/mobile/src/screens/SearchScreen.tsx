import { type ReactNode, useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"

import { FilterChips } from "@/components/search/FilterChips"
import { SearchField } from "@/components/search/SearchField"
import { SearchResults } from "@/components/search/SearchResults"
import { TabHeader } from "@/components/ui/Header"
import { READABLE_WIDTH_CLASSES, Screen } from "@/components/ui/Screen"
import { useLibraryTags } from "@/lib/search/queries"
import { getSearchTerms } from "@/lib/search/searchText"
import { mergeClassNames } from "@/lib/theme/classNames"

export function SearchScreen(): ReactNode {
  const { t } = useTranslation()
  const [query, setQuery] = useState("")
  const [chosenTags, setChosenTags] = useState<string[]>([])
  const [isStarred, setIsStarred] = useState(false)
  const libraryTags = useLibraryTags()

  const terms = getSearchTerms(useDeferredValue(query))
  const tags = chosenTags.filter(tag => libraryTags.includes(tag))
  // A tag that was removed from its last note must not filter again when another note gets it.
  if (tags.length < chosenTags.length) setChosenTags(tags)
  const hasFilter = terms.length > 0 || tags.length > 0 || isStarred
  return (
    <Screen hasTabBar>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className={mergeClassNames("flex-1", READABLE_WIDTH_CLASSES)}>
          <TabHeader title={t("common.tabs.search")} />
          <SearchField query={query} onChange={setQuery} />
          <FilterChips
            isStarred={isStarred}
            onStarredChange={setIsStarred}
            tags={libraryTags}
            selectedTags={tags}
            onTagsChange={setChosenTags}
          />
          <SearchResults filter={hasFilter ? { terms, tags, isStarred } : null} />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  )
}
