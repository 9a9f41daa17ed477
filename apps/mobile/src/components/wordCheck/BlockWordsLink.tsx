import { useNavigation } from "@react-navigation/native"
import SpellCheck from "lucide-react-native/icons/spell-check"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"

import { BLOCK_APPEARANCES } from "@/components/editor/blockAppearance"
import { CaptionButton } from "@/components/ui/CaptionButton"
import type { Note } from "@/lib/database/schema"
import type { BlockKind } from "@/lib/notes/blocks"
import { useFlaggedWords } from "@/lib/wordCheck/queries"

/** Names the flagged words of a block in the editor, and opens their check. */
export function BlockWordsLink({ note, kind }: { note: Note; kind: BlockKind }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id: noteId, bookId } = note
  const words = useFlaggedWords(bookId).filter(word => word.noteId === noteId && word.kind === kind)

  function openCheck(): void {
    Keyboard.dismiss()
    navigation.navigate("WordCheck", { bookId, block: { noteId, kind } })
  }

  if (words.length === 0) return null
  const wordList = words.map(word => word.text).join(t("wordCheck.listSeparator"))
  return (
    <View className="-mt-2 px-1">
      <CaptionButton
        icon={SpellCheck}
        label={t("wordCheck.blockAction", { count: words.length, wordList })}
        color={BLOCK_APPEARANCES[kind].color}
        onPress={openCheck}
      />
    </View>
  )
}
