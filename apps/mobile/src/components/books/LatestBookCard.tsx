import Camera from "lucide-react-native/icons/camera"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"
import { getBookCover } from "@/lib/books/cover"
import { useCapture } from "@/lib/capture/useCapture"
import { useDatabaseQuery } from "@/lib/database/queries"
import type { Book } from "@/lib/database/schema"
import { getLatestPage } from "@/lib/mask/pageField"
import { formatNotePage } from "@/lib/notes/pageLabel"

import { BookCover } from "./BookCover"

/** Offers Capture for the book with the latest activity. */
export function LatestBookCard({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation()
  const { capturePage } = useCapture()
  const page = useDatabaseQuery(["latestPage", book.id], database =>
    formatNotePage(getLatestPage(database, book.id))
  )
  return (
    <View className="mx-2 mb-4 flex-row flex-wrap items-center gap-3 rounded-lg bg-muted p-2.5">
      <BookCover cover={getBookCover(book)} width={36} />
      <View className="min-w-20 flex-1">
        <Text variant="label" numberOfLines={1}>
          {book.title}
        </Text>
        <Text variant="caption" color="muted-foreground">
          {page === "" ? t("books.readingNow") : t("books.lastNote", { page })}
        </Text>
      </View>
      <Button
        variant="primary"
        size="small"
        icon={Camera}
        label={t("notes.capture")}
        onPress={() => capturePage(book.id)}
      />
    </View>
  )
}
