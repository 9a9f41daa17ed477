import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { BookCover } from "@/components/books/BookCover"
import { Button } from "@/components/ui/Button"
import { ListSheet } from "@/components/ui/ListSheet"
import { Row } from "@/components/ui/Row"
import { Sheet } from "@/components/ui/Sheet"
import { getBookCover } from "@/lib/books/cover"
import { useShelfBooks } from "@/lib/books/queries"
import type { Book } from "@/lib/database/schema"

interface MoveSheetProps {
  isOpen: boolean
  sourceBookId: string
  onChoose: (book: Book) => void
  onClose: () => void
}

export function MoveSheet({ isOpen, sourceBookId, onChoose, onClose }: MoveSheetProps): ReactNode {
  const { t } = useTranslation()
  const targetBooks = useShelfBooks().filter(book => book.id !== sourceBookId)
  const sheetProps = { isOpen, onClose, title: t("notes.move.title") }
  if (targetBooks.length === 0) {
    return (
      <Sheet {...sheetProps} message={t("notes.move.noOtherBook")}>
        <Button label={t("common.close")} onPress={onClose} />
      </Sheet>
    )
  }
  return (
    <ListSheet
      {...sheetProps}
      items={targetBooks}
      getKey={book => book.id}
      renderRow={book => (
        <Row
          title={book.title}
          subtitle={book.author ?? undefined}
          leading={<BookCover cover={getBookCover(book)} width={26} />}
          onPress={() => onChoose(book)}
        />
      )}
    />
  )
}
