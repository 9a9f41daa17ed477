import Undo2 from "lucide-react-native/icons/undo-2"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"
import { useField, useFieldStore } from "@/lib/editor/fieldStore"
import { useBlockActions } from "@/lib/editor/useBlockActions"
import type { BlockKind, NoteBlock } from "@/lib/notes/blocks"
import { useNote } from "@/lib/notes/queries"

import { BLOCK_APPEARANCES } from "./blockAppearance"

const CONFLICT_CHOICES = ["keepOwn", "useOther", "keepBoth"] as const

interface OfferProps {
  kind: BlockKind
  text: string
}

interface OfferCardProps extends OfferProps {
  question: string
  children: ReactNode
}

function OfferCard({ kind, text, question, children }: OfferCardProps): ReactNode {
  const { color, textVariant } = BLOCK_APPEARANCES[kind]
  return (
    <View className="mx-1.5 mb-1.5 gap-2 rounded-[9px] bg-background p-3 pb-2">
      <Text variant="captionStrong" color={color}>
        {question}
      </Text>
      <Text selectable variant={textVariant}>
        {text}
      </Text>
      <View className="-mx-1 flex-row flex-wrap justify-end gap-2">{children}</View>
    </View>
  )
}

/** Offers a recognition result for a block that the reader has edited. */
function SuggestionCard({ kind, text }: OfferProps): ReactNode {
  const { t } = useTranslation()
  const { acceptSuggestion, rejectSuggestion } = useBlockActions(kind)
  // The result lacks the removed page, so Replace would delete that page's text.
  const isPartial = useNote(useFieldStore().noteId)?.isPageRemoved
  const question = isPartial ? t("editor.suggestion.partial") : t("editor.suggestion.question")
  return (
    <OfferCard kind={kind} text={text} question={question}>
      <Button
        label={t("editor.suggestion.keep")}
        variant="plain"
        size="small"
        onPress={rejectSuggestion}
      />
      {!isPartial && (
        <Button
          label={t("editor.suggestion.replace")}
          size="small"
          onPress={() => acceptSuggestion(text)}
        />
      )}
    </OfferCard>
  )
}

/** Offers a restored backup's text for a block that was changed on both phones. */
function ConflictCard({ kind, text }: OfferProps): ReactNode {
  const { t } = useTranslation()
  const { chooseVersion } = useBlockActions(kind)
  return (
    <OfferCard kind={kind} text={text} question={t("editor.conflict.question")}>
      {CONFLICT_CHOICES.map(choice => (
        <Button
          key={choice}
          label={t(`editor.conflict.${choice}`)}
          size="small"
          onPress={() => chooseVersion(text, choice)}
          className="grow"
        />
      ))}
    </OfferCard>
  )
}

/** The other texts that a block can take. */
export function BlockChoices({ kind, block }: { kind: BlockKind; block: NoteBlock }): ReactNode {
  const { t } = useTranslation()
  const { replacedBlock } = useField(kind)
  const { restoreBlock } = useBlockActions(kind)
  const backupText = block.conflictingTexts.at(0)
  return (
    <>
      {/* The key replaces the buttons, so that a double tap does not also answer for the next text. */}
      {backupText !== undefined && <ConflictCard key={backupText} kind={kind} text={backupText} />}
      {block.suggestion !== null && <SuggestionCard kind={kind} text={block.suggestion} />}
      {replacedBlock && (
        <Button
          label={t("editor.suggestion.undo")}
          icon={Undo2}
          variant="plain"
          size="small"
          onPress={() => restoreBlock(replacedBlock)}
          className="-mt-2 self-start"
        />
      )}
    </>
  )
}
