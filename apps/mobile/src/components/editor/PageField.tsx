import { type ComponentRef, type ReactNode, useRef } from "react"
import { useController, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { type TextInput as NativeTextInput, useWindowDimensions } from "react-native"

import { Pressable } from "@/components/ui/Pressable"
import { MAX_FONT_SCALE, Text } from "@/components/ui/Text"
import { TextInput } from "@/components/ui/TextInput"
import type { Note } from "@/lib/database/schema"
import { type EditorFields, formatPageField } from "@/lib/editor/editorForm"
import { blurField, focusField } from "@/lib/editor/editorStore"
import { useDetailCommits } from "@/lib/editor/useDetailCommits"
import { useStoredText } from "@/lib/editor/useStoredText"

import { DetailFrame } from "./DetailFrame"

/** Four digits at the default font size. */
const INPUT_WIDTH_PT = 52

export function PageField({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const inputRef = useRef<ComponentRef<typeof NativeTextInput>>(null)
  const { clearErrors } = useFormContext<EditorFields>()
  const { field, fieldState } = useController<EditorFields>({ name: "page" })
  const { commitPage } = useDetailCommits(note)
  useStoredText("page", formatPageField(note.page))

  function changeText(text: string): void {
    field.onChange(text)
    clearErrors("page")
  }

  function endEditing(): void {
    blurField("page")
    commitPage()
  }

  return (
    <DetailFrame name="page" isInvalid={fieldState.invalid} className="self-start">
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        className="min-h-11 justify-center pr-2 pl-3"
      >
        <Text variant="secondary" color="muted-foreground">
          {t("editor.page.label")}
        </Text>
      </Pressable>
      <TextInput
        ref={inputRef}
        label={t("editor.page.label")}
        placeholder="—"
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        value={field.value}
        onChangeText={changeText}
        onFocus={() => focusField("page")}
        onBlur={endEditing}
        className="font-sans-semibold"
        style={{ width: INPUT_WIDTH_PT * Math.min(fontScale, MAX_FONT_SCALE) }}
      />
    </DetailFrame>
  )
}
