import { useNavigation } from "@react-navigation/native"
import Camera from "lucide-react-native/icons/camera"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Pressable } from "@/components/ui/Pressable"
import { READABLE_WIDTH_CLASSES } from "@/components/ui/Screen"
import { MAX_BAR_FONT_SCALE, Text } from "@/components/ui/Text"
import { getBookCover } from "@/lib/books/cover"
import { useCapture } from "@/lib/capture/useCapture"
import { useDatabaseQuery } from "@/lib/database/queries"
import type { Book } from "@/lib/database/schema"
import { getLatestPage } from "@/lib/mask/pageField"
import { formatNotePage } from "@/lib/notes/pageLabel"
import { mergeClassNames } from "@/lib/theme/classNames"

import { BookCover } from "./BookCover"

/** Offers Capture for the book with the latest activity, within the thumb's reach. */
export function LatestBookBar({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { capturePage } = useCapture()
  const page = useDatabaseQuery(["latestPage", book.id], database =>
    formatNotePage(getLatestPage(database, book.id))
  )
  const progress = page === "" ? t("books.readingNow") : t("books.lastNote", { page })
  return (
    <View className="border-t border-border">
      <View
        className={mergeClassNames("flex-row items-center gap-3 px-4 py-2", READABLE_WIDTH_CLASSES)}
      >
        <Pressable
          role="button"
          aria-label={t("books.openLatest", { title: book.title, progress })}
          onPress={() => navigation.navigate("BookDetail", { bookId: book.id })}
          className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
        >
          <BookCover cover={getBookCover(book)} width={28} />
          <View className="flex-1">
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {book.title}
            </Text>
            <Text
              variant="caption"
              color="muted-foreground"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {progress}
            </Text>
          </View>
        </Pressable>
        <Button
          isInBar
          variant="primary"
          size="small"
          icon={Camera}
          label={t("notes.capture")}
          onPress={() => capturePage(book.id)}
        />
      </View>
    </View>
  )
}
