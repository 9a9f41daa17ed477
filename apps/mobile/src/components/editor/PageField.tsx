import { type ComponentRef, type ReactNode, useRef } from "react"
import { useTranslation } from "react-i18next"
import { type TextInput as NativeTextInput, useWindowDimensions } from "react-native"

import { Pressable } from "@/components/ui/Pressable"
import { MAX_FONT_SCALE, Text } from "@/components/ui/Text"
import { TextInput } from "@/components/ui/TextInput"
import { blurField, focusField } from "@/lib/editor/editorStore"
import { useField, useFieldStore } from "@/lib/editor/fieldStore"
import { useDetailCommits } from "@/lib/editor/useDetailCommits"

import { DetailFrame } from "./DetailFrame"

/** Four digits at the default font size. */
const INPUT_WIDTH_PT = 52

export function PageField(): ReactNode {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const inputRef = useRef<ComponentRef<typeof NativeTextInput>>(null)
  const { setField } = useFieldStore()
  const field = useField("page")
  const { commitPage } = useDetailCommits()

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
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        value={field.text}
        onChangeText={text => setField("page", { text })}
        onFocus={() => focusField("page")}
        onBlur={endEditing}
        className="font-sans-semibold"
        style={{ width: INPUT_WIDTH_PT * Math.min(fontScale, MAX_FONT_SCALE) }}
      />
    </DetailFrame>
  )
}
