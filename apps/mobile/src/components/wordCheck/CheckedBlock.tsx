import { Fragment, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BLOCK_APPEARANCES } from "@/components/editor/blockAppearance"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { type BlockKind, getBlock } from "@/lib/notes/blocks"
import type { NoteWithImages } from "@/lib/notes/images"
import { mergeClassNames } from "@/lib/theme/classNames"
import { findFlaggedWords, type FlaggedWord } from "@/lib/wordCheck/flaggedWords"
import { splitAtWords } from "@/lib/wordCheck/wordContext"

interface CheckedBlockProps {
  note: NoteWithImages
  kind: BlockKind
  currentWord: FlaggedWord
  /** The number of characters that can precede the current word. */
  maxLeadLength: number
}

/** A block's text with its flagged words underlined. The other block shows only its start. */
export function CheckedBlock({
  note,
  kind,
  currentWord,
  maxLeadLength,
}: CheckedBlockProps): ReactNode {
  const { t } = useTranslation()
  const { icon, color, textVariant, surfaceClassName } = BLOCK_APPEARANCES[kind]
  const { text } = getBlock(note, kind)
  const words = findFlaggedWords(note, kind)
  const isCurrent = kind === currentWord.kind
  const segments = splitAtWords(text, words, isCurrent ? currentWord.start : 0, maxLeadLength)

  if (text === "") return null
  return (
    <View
      testID={`checked-${kind}`}
      className={mergeClassNames("gap-1.5 rounded-lg border p-3", surfaceClassName)}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon icon={icon} color={color} size={16} />
        <Text variant="label" color={color} className="grow">
          {t(`editor.${kind}.label`)}
        </Text>
        {words.length > 0 && (
          <Text variant="caption" color={color}>
            {t("wordCheck.remaining", { count: words.length })}
          </Text>
        )}
      </View>
      <Text variant={textVariant} numberOfLines={isCurrent ? undefined : 2}>
        {segments.map(({ start, text, wordId }) =>
          wordId === null ? (
            <Fragment key={start}>{text}</Fragment>
          ) : (
            <Text
              key={start}
              variant={textVariant}
              color={wordId === currentWord.id ? "thought-label" : "foreground"}
              className={wordId === currentWord.id ? "bg-thought" : "underline decoration-dotted"}
            >
              {wordId === currentWord.id ? `\u202f${text}\u202f` : text}
            </Text>
          )
        )}
      </Text>
    </View>
  )
}
