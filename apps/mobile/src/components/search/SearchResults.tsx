import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import Search from "lucide-react-native/icons/search"
import SearchX from "lucide-react-native/icons/search-x"
import Star from "lucide-react-native/icons/star"
import { type ReactNode, useRef } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { EmptyState } from "@/components/ui/EmptyState"
import { Text } from "@/components/ui/Text"
import type { Book } from "@/lib/database/schema"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"
import { useSearchResults } from "@/lib/search/queries"
import type { SearchFilter } from "@/lib/search/repository"

import { BookResultRow } from "./BookResultRow"
import { ExportResultsButton } from "./ExportResultsButton"
import { SearchResultRow } from "./SearchResultRow"

type ResultItem = { kind: "book"; id: string; book: Book } | { kind: "note"; id: string }

function EmptyResults({ filter }: { filter: SearchFilter | null }): ReactNode {
  const { t } = useTranslation()
  if (!filter) {
    return (
      <EmptyState
        icon={Search}
        title={t("search.noNotes.title")}
        message={t("search.noNotes.message")}
      />
    )
  }
  if (filter.isStarred && filter.terms.length + filter.tags.length === 0) {
    return (
      <EmptyState
        icon={Star}
        title={t("search.noStars.title")}
        message={t("search.noStars.message")}
      />
    )
  }
  const hasChip = filter.tags.length > 0 || filter.isStarred
  const hint = t(hasChip ? "search.noResults.tagHint" : "search.noResults.wordHint")
  return <EmptyState icon={SearchX} title={t("search.noResults.title")} message={hint} />
}

/** Shows the recent notes if `filter` is null. */
export function SearchResults({ filter }: { filter: SearchFilter | null }): ReactNode {
  const { t } = useTranslation()
  const listRef = useRef<FlashListRef<ResultItem>>(null)
  useScrollToTop(listRef)
  const results = useSearchResults(filter)
  const items = results.flatMap(({ book, noteIds }): ResultItem[] => [
    { kind: "book", id: book.id, book },
    ...noteIds.map(id => ({ kind: "note" as const, id })),
  ])
  const noteCount = items.length - results.length
  const resultCount = t("search.resultCount", { count: noteCount })
  useAnnouncement(filter && resultCount)

  if (results.length === 0) return <EmptyResults filter={filter} />
  const terms = filter?.terms ?? []
  return (
    <FlashList
      // A new filter starts at the top of its results.
      key={JSON.stringify(filter)}
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => item.kind}
      renderItem={({ item }) =>
        item.kind === "book" ? (
          <BookResultRow book={item.book} terms={terms} />
        ) : (
          <SearchResultRow noteId={item.id} terms={terms} />
        )
      }
      ListHeaderComponent={
        <View className="min-h-11 flex-row items-center pr-2 pl-4">
          <Text variant="captionStrong" color="muted-foreground" className="flex-1">
            {filter ? resultCount : t("search.recentNotes")}
          </Text>
          {filter && noteCount > 0 && <ExportResultsButton filter={filter} results={results} />}
        </View>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  )
}
