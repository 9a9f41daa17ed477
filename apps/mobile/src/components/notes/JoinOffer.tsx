import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { useHasLargeText } from "@/components/ui/useFontScale"
import { useDatabaseQuery } from "@/lib/database/queries"
import type { Note } from "@/lib/database/schema"
import { useWrite } from "@/lib/database/useWrite"
import { useLibrary } from "@/lib/library/LibraryContext"
import { chooseSpellings } from "@/lib/notes/chooseSpellings"
import { updateNote } from "@/lib/notes/repository"
import { useSelectedNoteIds } from "@/lib/notes/selection"
import { useRearrangement } from "@/lib/notes/useRearrangement"
import { findContinuedNoteId } from "@/lib/split/continuation"
import { applyJoin } from "@/lib/split/rearrangements"

/** Stands above a note whose first passage continues the last one of the previous page. */
export function JoinOffer({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation()
  const { database } = useLibrary()
  const { write } = useWrite()
  const { writeWithUndo } = useRearrangement()
  const selectedNoteIds = useSelectedNoteIds()
  const hasLargeText = useHasLargeText()
  const { id, bookId, page, excerptText, isJoinDeclined } = note
  const previousId = useDatabaseQuery(
    ["continuedNoteId", id, bookId, page, excerptText, isJoinDeclined],
    () => findContinuedNoteId(database, note)
  )
  if (previousId === null || selectedNoteIds) return null

  const joinPassages = async (): Promise<void> => {
    const spellings = await chooseSpellings(database, [previousId, id])
    if (spellings === null) return
    await writeWithUndo("notes.join", library => applyJoin(library, previousId, id, spellings))
  }
  const declineJoin = (): Promise<boolean> =>
    write("notes.declineJoin", () => updateNote(database, id, { isJoinDeclined: true }))

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 border-t border-border bg-card py-1.5 pr-1.5 pl-4">
      <Text
        variant="secondary"
        color="muted-foreground"
        className="grow"
        style={{ flexBasis: hasLargeText ? "100%" : 0 }}
      >
        {t("notes.join.offer")}
      </Text>
      <Button label={t("notes.join.action")} size="small" onPress={joinPassages} />
      <IconButton icon={X} label={t("notes.join.decline")} onPress={declineJoin} />
    </View>
  )
}
