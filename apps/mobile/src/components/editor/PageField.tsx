import { type ComponentRef, type ReactNode, useRef } from "react"
import { useTranslation } from "react-i18next"
import { type TextInput as NativeTextInput, useWindowDimensions } from "react-native"

import { PAGE_INPUT_PROPS } from "@/components/notes/pageInputProps"
import { Pressable } from "@/components/ui/Pressable"
import { MAX_FONT_SCALE, Text } from "@/components/ui/Text"
import { TextInput } from "@/components/ui/TextInput"
import { blurField, focusField } from "@/lib/editor/editorStore"
import { useField, useFieldStore } from "@/lib/editor/fieldStore"
import { useDetailCommits } from "@/lib/editor/useDetailCommits"

import { DetailFrame } from "./DetailFrame"

/** At the default font size. */
const CHARACTER_WIDTH_PT = 10.5
const MIN_CHARACTER_COUNT = 5
const MAX_CHARACTER_COUNT = 11

export function PageField(): ReactNode {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const inputRef = useRef<ComponentRef<typeof NativeTextInput>>(null)
  const { setField } = useFieldStore()
  const field = useField("page")
  const { commitPage } = useDetailCommits()
  const characterCount = Math.min(
    Math.max(field.text.length + 1, MIN_CHARACTER_COUNT),
    MAX_CHARACTER_COUNT
  )

  function endEditing(): void {
    blurField("page")
    void commitPage()
  }

  return (
    <DetailFrame name="page" className="self-start">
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
        {...PAGE_INPUT_PROPS}
        value={field.text}
        onChangeText={text => setField("page", { text })}
        onFocus={() => focusField("page")}
        onBlur={endEditing}
        className="font-sans-semibold"
        style={{ width: characterCount * CHARACTER_WIDTH_PT * Math.min(fontScale, MAX_FONT_SCALE) }}
      />
    </DetailFrame>
  )
}
