import type { BookSearchResult } from "@margent/shared"
import BookIcon from "lucide-react-native/icons/book"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Row } from "@/components/ui/Row"
import { Spinner } from "@/components/ui/Spinner"
import { Text } from "@/components/ui/Text"
import type { BookSearch } from "@/lib/books/useBookSearch"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"

import { BookCover } from "./BookCover"

function ResultThumbnail({ coverUrl }: { coverUrl: string | null }): ReactNode {
  return (
    <View className="h-12 w-8 items-center justify-center rounded-xs bg-muted">
      {coverUrl === null ? (
        <Icon icon={BookIcon} color="muted-foreground" size={16} />
      ) : (
        <BookCover cover={{ kind: "temporary", uri: coverUrl }} width={32} />
      )}
    </View>
  )
}

interface BookSearchResultsProps {
  search: BookSearch
  onChoose: (result: BookSearchResult) => void
}

export function BookSearchResults({ search, onChoose }: BookSearchResultsProps): ReactNode {
  const { t } = useTranslation()
  const { status, results, clearSearch } = search
  const message = status === "idle" ? null : t(`books.lookUp.${status}`, { count: results.length })
  useAnnouncement(message)

  if (message === null) return null
  return (
    <View className="overflow-hidden rounded-lg border border-border bg-card">
      <View className="flex-row items-center gap-2 bg-muted pl-3.5">
        {status === "searching" && <Spinner />}
        <Text variant="caption" className="flex-1 py-2">
          {message}
        </Text>
        <IconButton
          icon={X}
          iconSize={18}
          label={t("books.lookUp.hideResults")}
          onPress={clearSearch}
        />
      </View>
      {results.map(result => (
        <Row
          key={result.externalId}
          title={result.title}
          subtitle={result.author ?? undefined}
          leading={<ResultThumbnail coverUrl={result.coverUrl} />}
          onPress={() => onChoose(result)}
        />
      ))}
    </View>
  )
}
