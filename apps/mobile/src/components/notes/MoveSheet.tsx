import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BookCover } from "@/components/books/BookCover"
import { Button } from "@/components/ui/Button"
import { Row } from "@/components/ui/Row"
import { Sheet } from "@/components/ui/Sheet"
import { getBookCover } from "@/lib/books/bookForm"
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
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("notes.move.title")}
      message={targetBooks.length === 0 ? t("notes.move.noOtherBook") : undefined}
    >
      <View>
        {targetBooks.map(book => (
          <Row
            key={book.id}
            title={book.title}
            subtitle={book.author ?? undefined}
            leading={<BookCover cover={getBookCover(book)} width={26} />}
            onPress={() => onChoose(book)}
          />
        ))}
      </View>
      <Button label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  )
}
