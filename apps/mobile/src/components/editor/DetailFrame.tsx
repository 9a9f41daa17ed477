import type { ReactNode } from "react"
import { View } from "react-native"

import { useEditorStore } from "@/lib/editor/editorStore"
import type { FieldName } from "@/lib/editor/editorText"
import { useField } from "@/lib/editor/fieldStore"
import { mergeClassNames } from "@/lib/theme/classNames"

interface DetailFrameProps {
  name: FieldName
  className: string
  children: ReactNode
}

/** The border of the page field or the tags field, which shows focus and errors. */
export function DetailFrame({ name, className, children }: DetailFrameProps): ReactNode {
  const isInvalid = useField(name).error !== undefined
  const isFocused = useEditorStore(state => state.focusedField === name)
  return (
    <View
      className={mergeClassNames(
        "flex-row items-center rounded-lg border border-border bg-card",
        isFocused && "border-foreground",
        isInvalid && "border-destructive-foreground",
        className
      )}
    >
      {children}
    </View>
  )
}
