import ChevronRight from "lucide-react-native/icons/chevron-right"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/ui/Icon"
import { ListSheet } from "@/components/ui/ListSheet"
import { Row } from "@/components/ui/Row"
import { Section } from "@/components/ui/Section"
import { useBookTargets, useDefaultFile } from "@/lib/vault/queries"
import type { BookTarget } from "@/lib/vault/repository"

import { VaultTargetRow } from "./VaultTargetRow"

/** Keeps Settings short for a large library. A sheet lists all books. */
const MAX_INLINE_BOOK_COUNT = 3

/** In this order a row keeps its position when its file changes. */
function sortByTitle(targets: BookTarget[], language: string): BookTarget[] {
  const collator = new Intl.Collator(language, { numeric: true })
  return [...targets].sort((first, second) => collator.compare(first.book.title, second.book.title))
}

export function VaultSection(): ReactNode {
  const { t, i18n } = useTranslation()
  const defaultFile = useDefaultFile()
  const bookTargets = useBookTargets()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  const hasDefaultFile = defaultFile !== null
  const hasAnyFile = hasDefaultFile || bookTargets.some(target => target.file !== null)
  return (
    <Section title={t("vault.title")} footer={hasAnyFile ? undefined : t("vault.introduction")}>
      <VaultTargetRow target={{ book: null, file: defaultFile }} hasDefaultFile={hasDefaultFile} />
      {bookTargets.slice(0, MAX_INLINE_BOOK_COUNT).map(target => (
        <VaultTargetRow key={target.book.id} target={target} hasDefaultFile={hasDefaultFile} />
      ))}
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
        renderRow={target => <VaultTargetRow target={target} hasDefaultFile={hasDefaultFile} />}
      />
    </Section>
  )
}
