import { FlashList } from "@shopify/flash-list"
import Search from "lucide-react-native/icons/search"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BookCover } from "@/components/books/BookCover"
import { EmptyState } from "@/components/ui/EmptyState"
import { Text } from "@/components/ui/Text"
import { getBookCover } from "@/lib/books/bookForm"
import type { Book } from "@/lib/database/schema"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"
import { useSearchResults } from "@/lib/search/queries"
import type { SearchFilter } from "@/lib/search/repository"

import { MarkedText, SearchResultRow } from "./SearchResultRow"

type ResultItem = { kind: "book"; id: string; book: Book } | { kind: "note"; id: string }

function BookHeading({ book, terms }: { book: Book; terms: string[] }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-4 pt-4 pb-2.5">
      <BookCover cover={getBookCover(book)} width={24} />
      <View className="flex-1">
        <Text role="heading" variant="label" numberOfLines={1}>
          <MarkedText text={book.title} terms={terms} />
        </Text>
        {book.author !== null && (
          <Text variant="caption" color="muted-foreground" numberOfLines={1}>
            <MarkedText text={book.author} terms={terms} />
          </Text>
        )}
      </View>
    </View>
  )
}

/** Shows the recent notes if `filter` is null. */
export function SearchResults({ filter }: { filter: SearchFilter | null }): ReactNode {
  const { t } = useTranslation()
  const results = useSearchResults(filter)
  const items = results.flatMap(({ book, noteIds }): ResultItem[] => [
    { kind: "book", id: book.id, book },
    ...noteIds.map(id => ({ kind: "note" as const, id })),
  ])
  const resultCount = t("search.resultCount", { count: items.length - results.length })
  useAnnouncement(filter && resultCount)

  if (results.length === 0) {
    const textKey = filter ? "noResults" : "noNotes"
    return (
      <EmptyState
        icon={filter ? SearchX : Search}
        title={t(`search.${textKey}.title`)}
        message={t(`search.${textKey}.message`)}
      />
    )
  }
  const terms = filter?.terms ?? []
  return (
    <FlashList
      // A new filter starts at the top of its results.
      key={JSON.stringify(filter)}
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => item.kind}
      renderItem={({ item }) =>
        item.kind === "book" ? (
          <BookHeading book={item.book} terms={terms} />
        ) : (
          <SearchResultRow noteId={item.id} terms={terms} />
        )
      }
      ListHeaderComponent={
        <Text variant="captionStrong" color="muted-foreground" className="px-4 pt-1">
          {filter ? resultCount : t("search.recentNotes")}
        </Text>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  )
}
