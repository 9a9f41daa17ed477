import { useNavigation } from "@react-navigation/native"
import Archive from "lucide-react-native/icons/archive"
import ArchiveRestore from "lucide-react-native/icons/archive-restore"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { Section } from "@/components/ui/Section"
import { Spinner } from "@/components/ui/Spinner"
import { formatByteCount } from "@/lib/backup/librarySize"
import { useLibrarySize } from "@/lib/backup/queries"
import { runTransfer } from "@/lib/backup/transferFlows"
import { type TransferKind, useTransferStore } from "@/lib/backup/transferStore"
import { useWrite } from "@/lib/database/useWrite"
import { showToast } from "@/lib/feedback/toast"
import { useSettings } from "@/lib/settings/queries"

import { TransferSheet } from "./TransferSheet"

export function LibrarySection(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { lastBackupAt } = useSettings()
  const { bookCount, noteCount, byteCount } = useLibrarySize()
  const { write, isWriting } = useWrite()
  const isBackingUp = useTransferStore(state => state.kind === "backup") && isWriting
  const openNote = (noteId: string): void => navigation.navigate("NoteEditor", { noteId })
  const startTransfer = (kind: TransferKind): Promise<boolean> =>
    write("backup.transfer", library => runTransfer(library, kind, openNote))

  const isEmpty = bookCount === 0
  const counts = t("backup.counts", {
    books: t("backup.bookCount", { count: bookCount }),
    notes: t("common.noteCount", { count: noteCount }),
  })
  const size = byteCount === undefined ? counts : `${counts} · ${formatByteCount(byteCount)}`
  const footer =
    lastBackupAt === null
      ? t("backup.noBackup")
      : t("backup.lastBackup", { date: new Date(lastBackupAt) })
  return (
    <Section title={t("backup.title")} footer={footer}>
      <Row
        title={t("backup.backup.action")}
        subtitle={isEmpty ? t("backup.noBooks") : size}
        leading={<Icon icon={Archive} />}
        trailing={isBackingUp && <Spinner />}
        onPress={() => (isEmpty ? showToast(t("backup.addBookFirst")) : startTransfer("backup"))}
      />
      <Row
        title={t("backup.restore.action")}
        leading={<Icon icon={ArchiveRestore} />}
        onPress={() => startTransfer("restore")}
      />
      <TransferSheet />
    </Section>
  )
}
