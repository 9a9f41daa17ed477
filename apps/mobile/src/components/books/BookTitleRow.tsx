import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { NoteViewControl } from "@/components/notes/NoteViewControl"
import { Text } from "@/components/ui/Text"
import { getBookCover } from "@/lib/books/cover"
import { estimateTitleWidthEm } from "@/lib/books/titleWidth"
import type { Book } from "@/lib/database/schema"

import { BookCover } from "./BookCover"

const COVER_WIDTH_PT = 46
/** The cover, the screen's padding and the gaps. */
const FIXED_WIDTH_PT = COVER_WIDTH_PT + 2 * 16 + 2 * 12
const VIEW_CONTROL_WIDTH_PT = 112
const MIN_DETAILS_WIDTH_PT = 70
const TITLE_FONT_SIZE_PT = 24
const MAX_TITLE_FONT_SCALE = 1.4
/** A wider title is set smaller, so that it takes fewer lines. */
const MAX_LARGE_TITLE_WIDTH_EM = 9

/** The view control stands beside a title that fits one line there, and under any other. */
export function BookTitleRow({ book, noteCount }: { book: Book; noteCount: number }): ReactNode {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const titleWidthEm = estimateTitleWidthEm(book.title)
  const neededWidthPt = (titleWidthEm * TITLE_FONT_SIZE_PT + VIEW_CONTROL_WIDTH_PT) * fontScale
  const isControlBesideTitle = FIXED_WIDTH_PT + neededWidthPt <= width
  const viewControl = noteCount > 0 && <NoteViewControl />
  return (
    <View className="flex-row items-center gap-3">
      <BookCover cover={getBookCover(book)} width={COVER_WIDTH_PT} />
      <View className="flex-1">
        <Text
          role="heading"
          variant="title"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          className={
            titleWidthEm > MAX_LARGE_TITLE_WIDTH_EM ? "text-[19px] leading-[26px]" : undefined
          }
        >
          {book.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <View className="grow" style={{ flexBasis: MIN_DETAILS_WIDTH_PT * fontScale }}>
            {book.author !== null && (
              <Text variant="caption" color="muted-foreground" numberOfLines={1}>
                {book.author}
              </Text>
            )}
            <Text variant="caption" color="muted-foreground">
              {t("common.noteCount", { count: noteCount })}
            </Text>
          </View>
          {!isControlBesideTitle && <View className="pt-1">{viewControl}</View>}
        </View>
      </View>
      {isControlBesideTitle && viewControl}
    </View>
  )
}
