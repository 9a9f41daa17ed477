import FilePlus from "lucide-react-native/icons/file-plus"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import type { Book } from "@/lib/database/schema"
import { useExclusiveAction } from "@/lib/database/useExclusiveAction"
import { runAppendFlow } from "@/lib/vault/appendFlow"
import { useNewNoteIds } from "@/lib/vault/queries"

interface AppendNewNotesButtonProps {
  book: Book
  isDisabled: boolean
}

export function AppendNewNotesButton({ book, isDisabled }: AppendNewNotesButtonProps): ReactNode {
  const { t } = useTranslation()
  const noteIds = useNewNoteIds(book.id)
  const append = useExclusiveAction(library => runAppendFlow(library, book, noteIds))
  if (noteIds.length === 0) return null
  return (
    <Button
      size="small"
      icon={FilePlus}
      label={t("vault.appendNew", { count: noteIds.length })}
      isDisabled={isDisabled}
      isBusy={append.isRunning}
      onPress={append.start}
      className="mt-2 max-w-full self-start"
    />
  )
}
