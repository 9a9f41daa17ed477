import ChevronRight from "lucide-react-native/icons/chevron-right"
import { type ReactElement, type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/ui/Icon"
import { ListSheet } from "@/components/ui/ListSheet"
import { Row } from "@/components/ui/Row"
import { Section } from "@/components/ui/Section"
import { sortBooks } from "@/lib/books/shelfOrder"
import { describeBookTarget, describeDefaultFile } from "@/lib/vault/describeTarget"
import { useBookTargets, useDefaultFile, useVaultDirectory } from "@/lib/vault/queries"
import type { BookTarget } from "@/lib/vault/repository"

import { VaultDirectoryRow } from "./VaultDirectoryRow"
import { VaultTargetRow } from "./VaultTargetRow"

/** Keeps Settings short for a large library. A sheet lists all books. */
const MAX_INLINE_BOOK_COUNT = 3

/** In this order a row keeps its position when its file changes. */
function sortByTitle(targets: BookTarget[], language: string): BookTarget[] {
  const books = targets.map(target => ({ ...target.book, target }))
  return sortBooks(books, "title", language).map(book => book.target)
}

export function VaultSection(): ReactNode {
  const { t, i18n } = useTranslation()
  const defaultFile = useDefaultFile()
  const directory = useVaultDirectory()
  const bookTargets = useBookTargets()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  const defaults = { defaultFile, directory }
  const hasChoice = Boolean(defaultFile ?? directory) || bookTargets.some(target => target.file)
  const renderBookRow = (target: BookTarget): ReactElement => (
    <VaultTargetRow
      key={target.book.id}
      target={target}
      subtitle={describeBookTarget(t, target, defaults)}
      usesDirectory={directory !== null && target.file === null}
    />
  )
  return (
    <Section title={t("vault.title")} footer={hasChoice ? undefined : t("vault.introduction")}>
      <VaultDirectoryRow defaults={defaults} />
      <VaultTargetRow
        target={{ book: null, file: defaultFile }}
        subtitle={describeDefaultFile(t, defaults)}
      />
      {bookTargets.slice(0, MAX_INLINE_BOOK_COUNT).map(renderBookRow)}
      {bookTargets.length > MAX_INLINE_BOOK_COUNT && (
        <Row
          title={t("vault.allBooks", { bookCount: bookTargets.length })}
          trailing={<Icon icon={ChevronRight} />}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ListSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("vault.bookFiles")}
        items={sortByTitle(bookTargets, i18n.language)}
        getKey={target => target.book.id}
        renderRow={renderBookRow}
      />
    </Section>
  )
}
