import { type ReactNode, useState } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller"

import { PhotoCarousel } from "@/components/editor/PhotoCarousel"
import { READABLE_WIDTH_CLASSES } from "@/components/ui/Screen"
import { getPhotoHeight } from "@/lib/editor/editorLayout"
import { getWordFocus } from "@/lib/editor/photoFocus"
import { BLOCK_KINDS } from "@/lib/notes/blocks"
import { getBlockWords } from "@/lib/notes/blockWords"
import type { NoteWithImages } from "@/lib/notes/images"
import { mergeClassNames } from "@/lib/theme/classNames"
import type { FlaggedWord } from "@/lib/wordCheck/flaggedWords"

import { CheckedBlock } from "./CheckedBlock"
import { WordChoices } from "./WordChoices"
import { WordInput } from "./WordInput"

/** Large enough to tell letters apart, with about two lines in view on each side. */
const LINE_THICKNESS_PT = 40
/** At the default text size. A lower window shows only the block that has the word. */
const MIN_TWO_BLOCK_HEIGHT_PT = 760
/** About one line of a phone, in characters. */
const LINE_LENGTH = 30

interface WordStepProps {
  note: NoteWithImages
  word: FlaggedWord
  onResolve: (replacement: string) => void
}

/** Must be a direct child of `Screen`: KeyboardAvoidingView measures itself within its parent. */
export function WordStep({ note, word, onResolve }: WordStepProps): ReactNode {
  const { height, fontScale } = useWindowDimensions()
  const keyboardHeight = useKeyboardState(state => state.height)
  const hasRoom = (height - keyboardHeight) / fontScale >= MIN_TWO_BLOCK_HEIGHT_PT
  // A failed write keeps the word, and so the typed text.
  const [typedWordId, setTypedWordId] = useState<string | null>(null)
  if (typedWordId !== null && typedWordId !== word.id) setTypedWordId(null)

  const blockWords = getBlockWords(note, word.kind)
  const focus = getWordFocus(note.images, blockWords, word.start, LINE_THICKNESS_PT)
  const images = note.images.filter(image => image.id === focus?.imageId)

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className={mergeClassNames("flex-1", READABLE_WIDTH_CLASSES)}>
        <View className="bg-muted" style={{ height: getPhotoHeight(height, keyboardHeight) }}>
          <PhotoCarousel images={images} focuses={[focus]} />
        </View>
        <ScrollView key={word.id} contentContainerClassName="gap-3 px-4 py-3">
          {(hasRoom ? BLOCK_KINDS : [word.kind]).map(kind => (
            <CheckedBlock
              key={kind}
              note={note}
              kind={kind}
              currentWord={word}
              maxLeadLength={((hasRoom ? 3 : 1) * LINE_LENGTH) / fontScale}
            />
          ))}
        </ScrollView>
        <View className="gap-3 border-t border-border px-4 py-3">
          {typedWordId === null ? (
            <WordChoices word={word} onResolve={onResolve} onType={() => setTypedWordId(word.id)} />
          ) : (
            <WordInput
              initialText={word.text}
              onResolve={onResolve}
              onCancel={() => setTypedWordId(null)}
            />
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  )
}
