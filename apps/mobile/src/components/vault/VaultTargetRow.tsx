import FileCheck from "lucide-react-native/icons/file-check"
import FileText from "lucide-react-native/icons/file-text"
import FolderOpen from "lucide-react-native/icons/folder-open"
import Unlink from "lucide-react-native/icons/unlink"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { BookCover } from "@/components/books/BookCover"
import { Icon } from "@/components/ui/Icon"
import { getBookCover } from "@/lib/books/cover"
import { chooseFile, clearTargetFile, runTestAppend } from "@/lib/vault/fileActions"
import type { BookTarget, VaultTarget } from "@/lib/vault/repository"

import { ROW_ICON_WIDTH_PT, type VaultAction, VaultChoiceRow } from "./VaultChoiceRow"

function TargetIcon({ book }: Pick<VaultTarget, "book">): ReactNode {
  if (!book) return <Icon icon={FileText} size={ROW_ICON_WIDTH_PT} />
  return <BookCover cover={getBookCover(book)} width={ROW_ICON_WIDTH_PT} />
}

interface VaultTargetRowProps {
  target: VaultTarget & Partial<Pick<BookTarget, "directoryFile">>
  subtitle: string
  /** The book needs no choice, because the vault directory has or gets its file. */
  usesDirectory?: boolean
}

/** The default file or a book's file. */
export function VaultTargetRow({
  target,
  subtitle,
  usesDirectory = false,
}: VaultTargetRowProps): ReactNode {
  const { t } = useTranslation()
  const { book, file, directoryFile } = target
  const title = book?.title ?? t("vault.defaultFile")
  const pickedFileActions: VaultAction[] = [
    {
      label: t("vault.testAppend"),
      icon: FileCheck,
      applyChange: library => runTestAppend(library, target),
    },
    {
      label: t("vault.removeChoice"),
      icon: Unlink,
      variant: "destructive",
      applyChange: library => clearTargetFile(library, target),
    },
  ]
  return (
    <VaultChoiceRow
      title={title}
      subtitle={subtitle}
      leading={<TargetIcon book={book} />}
      menuTitle={file?.displayName ?? (usesDirectory ? title : null)}
      hasError={Boolean((file ?? directoryFile)?.lastError)}
      isAccessLost={file?.lastError === "accessLost"}
      chooseAction={{
        label: t("vault.chooseFile"),
        icon: FolderOpen,
        applyChange: library => chooseFile(library, target),
      }}
      chooseAccessibilityLabel={t("vault.chooseFileFor", { title })}
      otherActions={file ? pickedFileActions : []}
    />
  )
}
