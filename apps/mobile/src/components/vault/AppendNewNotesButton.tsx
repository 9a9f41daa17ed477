import FilePlus from "lucide-react-native/icons/file-plus"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import type { Book } from "@/lib/database/schema"
import { useWrite } from "@/lib/database/useWrite"
import { runAppendFlow } from "@/lib/vault/appendFlow"
import { listNewNoteIds } from "@/lib/vault/newNotes"
import { useNewNoteCount } from "@/lib/vault/queries"

interface AppendNewNotesButtonProps {
  book: Book
  isDisabled: boolean
}

export function AppendNewNotesButton({ book, isDisabled }: AppendNewNotesButtonProps): ReactNode {
  const { t } = useTranslation()
  const count = useNewNoteCount(book.id)
  const { write, isWriting } = useWrite()
  if (count === 0) return null
  return (
    <Button
      size="small"
      icon={FilePlus}
      label={t("vault.appendNewShort", { count })}
      accessibilityLabel={t("vault.appendNew", { count })}
      isDisabled={isDisabled}
      isBusy={isWriting}
      onPress={() =>
        write("vault.append", library =>
          runAppendFlow(library, book, listNewNoteIds(library.database, book.id))
        )
      }
      className="mt-2 max-w-full grow"
    />
  )
}
