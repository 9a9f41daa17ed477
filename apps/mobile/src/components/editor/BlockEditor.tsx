import Undo2 from "lucide-react-native/icons/undo-2"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BlockStatusBadge } from "@/components/recognition/BlockStatusBadge"
import { Button } from "@/components/ui/Button"
import { TEXT_VARIANT_CLASSES } from "@/components/ui/Text"
import { TextInput } from "@/components/ui/TextInput"
import type { Note } from "@/lib/database/schema"
import { blurField, focusField, useEditorStore } from "@/lib/editor/editorStore"
import { useBlockField } from "@/lib/editor/useBlockField"
import { useCaretTracking } from "@/lib/editor/useCaretTracking"
import { type BlockKind, getBlock } from "@/lib/notes/blocks"
import { useRerun } from "@/lib/recognition/useRerun"
import { mergeClassNames } from "@/lib/theme/classNames"

import { BLOCK_APPEARANCES } from "./blockAppearance"
import { BlockHeader } from "./BlockHeader"
import { SuggestionCard } from "./SuggestionCard"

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
  const field = useBlockField(note, kind)
  const rerunBlock = useRerun(note.id)
  const trackCaret = useCaretTracking(note.id)
  const isFocused = useEditorStore(state => state.focusedField === kind)
  const { textVariant, surfaceClassName, focusClassName } = BLOCK_APPEARANCES[kind]
  const { suggestion } = getBlock(note, kind)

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
          saveState={field.saveState}
          onSave={field.saveText}
          onRerun={hasPhoto ? () => rerunBlock(kind) : null}
        />
        <View className="shrink gap-2 px-3 pt-0.5 pb-3">
          {hasPhoto && <BlockStatusBadge note={note} kind={kind} />}
          <TextInput
            multiline
            label={t(`editor.${kind}.label`)}
            placeholder={t(`editor.${kind}.placeholder`)}
            value={field.text}
            onChangeText={field.changeText}
            onSelectionChange={kind === "excerpt" ? trackCaret : undefined}
            onFocus={() => focusField(kind)}
            onBlur={() => blurField(kind)}
            textAlignVertical="top"
            className={mergeClassNames(
              "field-sizing-content shrink resize-none",
              TEXT_VARIANT_CLASSES[textVariant]
            )}
          />
        </View>
      </View>
      {suggestion !== null && (
        <SuggestionCard
          kind={kind}
          suggestion={suggestion}
          onAccept={field.acceptSuggestion}
          onReject={field.rejectSuggestion}
        />
      )}
      {field.undoReplacement && (
        <Button
          label={t("editor.suggestion.undo")}
          icon={Undo2}
          variant="plain"
          size="small"
          onPress={field.undoReplacement}
          className="-mt-2 self-start"
        />
      )}
    </View>
  )
}
