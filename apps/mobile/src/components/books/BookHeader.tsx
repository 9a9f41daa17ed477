import Ellipsis from "lucide-react-native/icons/ellipsis"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Header } from "@/components/ui/Header"
import { IconButton } from "@/components/ui/IconButton"
import type { ShelfBook } from "@/lib/books/repository"
import { useBookActions } from "@/lib/books/useBookActions"
import { showActionMenu } from "@/lib/feedback/dialog"
import { selectNotes } from "@/lib/notes/selection"

interface BookHeaderProps {
  book: ShelfBook
  isTitleVisible: boolean
}

/** The top bar of Book Detail outside selection mode. */
export function BookHeader({ book, isTitleVisible }: BookHeaderProps): ReactNode {
  const { t } = useTranslation()
  const getBookActions = useBookActions()
  return (
    <Header
      title={isTitleVisible ? book.title : undefined}
      trailing={
        <>
          {book.noteCount > 0 && (
            <Button
              isInBar
              variant="plain"
              size="small"
              label={t("notes.select")}
              onPress={() => selectNotes([])}
            />
          )}
          <IconButton
            icon={Ellipsis}
            label={t("common.moreOptions")}
            onPress={() => showActionMenu(book.title, getBookActions(book))}
          />
        </>
      }
    />
  )
}
