import Check from "lucide-react-native/icons/check"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { useSelectedNoteIds } from "@/lib/notes/selection"
import { mergeClassNames } from "@/lib/theme/classNames"

/** Renders nothing outside selection mode. `NotePressable` takes the press. */
export function NoteCheckbox({ noteId }: { noteId: string }): ReactNode {
  const selectedNoteIds = useSelectedNoteIds()
  if (!selectedNoteIds) return null
  const isChecked = selectedNoteIds.has(noteId)
  return (
    <View
      className={mergeClassNames(
        "my-0.5 size-[22px] items-center justify-center rounded-sm border-2",
        isChecked ? "border-foreground bg-foreground" : "border-muted-foreground"
      )}
    >
      {isChecked && <Icon icon={Check} color="background" size={16} />}
    </View>
  )
}
