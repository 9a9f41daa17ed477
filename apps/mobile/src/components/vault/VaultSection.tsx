import ChevronRight from "lucide-react-native/icons/chevron-right"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Icon } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { Section } from "@/components/ui/Section"
import { Sheet } from "@/components/ui/Sheet"
import { useBookTargets, useDefaultFile } from "@/lib/vault/queries"
import type { BookTarget } from "@/lib/vault/repository"

import { VaultTargetRow } from "./VaultTargetRow"

/** Keeps Settings short for a large library. A sheet lists all books. */
const MAX_INLINE_BOOK_COUNT = 3

interface BookTargetListProps {
  targets: BookTarget[]
  hasDefaultFile: boolean
}

/** Sorted by title, so that a row keeps its position when its file changes. */
function BookTargetList({ targets, hasDefaultFile }: BookTargetListProps): ReactNode {
  const { i18n } = useTranslation()
  const collator = new Intl.Collator(i18n.language, { numeric: true })
  const sortedTargets = [...targets].sort((first, second) =>
    collator.compare(first.book.title, second.book.title)
  )
  return (
    <View className="-mx-3.5">
      {sortedTargets.map(target => (
        <VaultTargetRow key={target.book.id} target={target} hasDefaultFile={hasDefaultFile} />
      ))}
    </View>
  )
}

export function VaultSection(): ReactNode {
  const { t } = useTranslation()
  const defaultFile = useDefaultFile()
  const bookTargets = useBookTargets()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  const hasDefaultFile = defaultFile !== null
  const hasAnyFile = hasDefaultFile || bookTargets.some(target => target.file !== null)
  const closeSheet = (): void => setIsSheetOpen(false)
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
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={t("vault.bookFiles")}>
        <BookTargetList targets={bookTargets} hasDefaultFile={hasDefaultFile} />
        <Button label={t("common.close")} onPress={closeSheet} />
      </Sheet>
    </Section>
  )
}
