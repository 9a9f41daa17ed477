import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BlockStatusBadge } from "@/components/recognition/BlockStatusBadge"
import { TEXT_VARIANT_CLASSES } from "@/components/ui/Text"
import { TextInput } from "@/components/ui/TextInput"
import { BlockWordsLink } from "@/components/wordCheck/BlockWordsLink"
import type { Note } from "@/lib/database/schema"
import { blurField, focusField, useEditorStore } from "@/lib/editor/editorStore"
import { getSaveState, isUnsaved } from "@/lib/editor/editorText"
import { useField } from "@/lib/editor/fieldStore"
import { useBlockActions } from "@/lib/editor/useBlockActions"
import { useCaretTracking } from "@/lib/editor/useCaretTracking"
import { type BlockKind, getBlock } from "@/lib/notes/blocks"
import { useRerun } from "@/lib/recognition/useRerun"
import { mergeClassNames } from "@/lib/theme/classNames"

import { BLOCK_APPEARANCES } from "./blockAppearance"
import { BlockChoices } from "./BlockChoices"
import { BlockHeader } from "./BlockHeader"

interface BlockEditorProps {
  note: Note
  kind: BlockKind
  hasPhoto: boolean
  /** While the block has focus, a longer text scrolls inside it, so that Save stays visible. */
  maxFocusedHeight: number | undefined
}

export function BlockEditor({
  note,
  kind,
  hasPhoto,
  maxFocusedHeight,
}: BlockEditorProps): ReactNode {
  const { t } = useTranslation()
  const field = useField(kind)
  const { changeText, saveText } = useBlockActions(kind)
  const rerunBlock = useRerun(note.id)
  const trackCaret = useCaretTracking(note, kind)
  const isFocused = useEditorStore(state => state.focusedField === kind)
  const { textVariant, surfaceClassName, focusClassName } = BLOCK_APPEARANCES[kind]
  const block = getBlock(note, kind)

  return (
    <View
      testID={`${kind}-block`}
      className={mergeClassNames(
        "rounded-lg border",
        surfaceClassName,
        isFocused && focusClassName
      )}
    >
      <View style={{ maxHeight: isFocused ? maxFocusedHeight : undefined }}>
        <BlockHeader
          kind={kind}
          saveState={getSaveState(field, block.savedAt)}
          onSave={saveText}
          onRerun={hasPhoto ? () => rerunBlock(kind) : null}
        />
        <View className="shrink gap-2 px-3 pt-0.5 pb-3">
          {hasPhoto && <BlockStatusBadge note={note} kind={kind} />}
          <TextInput
            multiline
            label={t(`editor.${kind}.label`)}
            placeholder={t(`editor.${kind}.placeholder`)}
            value={field.text}
            onChangeText={changeText}
            onSelectionChange={trackCaret}
            onFocus={() => focusField(kind)}
            onBlur={() => blurField(kind)}
            textAlignVertical="top"
            className={mergeClassNames("shrink", TEXT_VARIANT_CLASSES[textVariant])}
          />
        </View>
      </View>
      {!isUnsaved(field) && <BlockWordsLink note={note} kind={kind} />}
      <BlockChoices kind={kind} block={block} />
    </View>
  )
}
