import { useLayoutEffect, useRef } from "react"
import { useFormContext } from "react-hook-form"

import type { EditorFields, FieldName } from "./editorForm"
import { shouldShowStoredText } from "./storedTextChange"

/** Shows a recognition result that arrives while the editor is open, unless the field is edited. */
export function useStoredText(name: FieldName, storedText: string): void {
  const { getValues, setValue } = useFormContext<EditorFields>()
  const previousStoredTextRef = useRef(storedText)

  // A layout effect, so that no frame shows the previous text as unsaved.
  useLayoutEffect(() => {
    const previousStoredText = previousStoredTextRef.current
    previousStoredTextRef.current = storedText
    if (shouldShowStoredText({ fieldText: getValues(name), previousStoredText, storedText })) {
      setValue(name, storedText)
    }
  }, [name, storedText, getValues, setValue])
}
