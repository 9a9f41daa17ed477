import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { BLOCK_APPEARANCES } from "@/components/editor/blockAppearance"
import { Pressable } from "@/components/ui/Pressable"
import { Text } from "@/components/ui/Text"
import { describePage } from "@/lib/notes/describePage"
import { useDailyNote } from "@/lib/notes/useDailyNote"
import { mergeClassNames } from "@/lib/theme/classNames"

/** The excerpt gets a line for each such part of the screen's height, so that covers stay in view. */
const SCREEN_HEIGHT_PER_LINE_PT = 200
const MIN_LINE_COUNT = 2

export function DailyNoteCard(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { height, fontScale } = useWindowDimensions()
  const note = useDailyNote()
  if (!note) return null

  const { color, textVariant, surfaceClassName } = BLOCK_APPEARANCES.excerpt
  const lineCount = Math.floor(height / fontScale / SCREEN_HEIGHT_PER_LINE_PT)
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("NoteEditor", { noteId: note.id })}
      className={mergeClassNames(
        "gap-1 rounded-lg px-3.5 py-3 active:opacity-70",
        surfaceClassName
      )}
    >
      <Text variant="captionStrong" color={color}>
        {t("books.dailyNote")}
      </Text>
      <Text variant={textVariant} numberOfLines={Math.max(MIN_LINE_COUNT, lineCount)}>
        {note.excerptText.trim().replace(/\n\s*\n/g, "\n")}
      </Text>
      <View className="flex-row">
        <Text variant="caption" color="muted-foreground" numberOfLines={1} className="shrink">
          {note.bookTitle}
        </Text>
        {note.page !== null && (
          <Text variant="caption" color="muted-foreground" className="shrink-0">
            {`\u00a0· ${describePage(note, t)}`}
          </Text>
        )}
      </View>
    </Pressable>
  )
}
