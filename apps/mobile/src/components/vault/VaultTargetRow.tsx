import Ellipsis from "lucide-react-native/icons/ellipsis"
import FileCheck from "lucide-react-native/icons/file-check"
import FileText from "lucide-react-native/icons/file-text"
import FolderOpen from "lucide-react-native/icons/folder-open"
import Unlink from "lucide-react-native/icons/unlink"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BookCover } from "@/components/books/BookCover"
import { Button } from "@/components/ui/Button"
import { Icon } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { Spinner } from "@/components/ui/Spinner"
import { getBookCover } from "@/lib/books/cover"
import { useWrite } from "@/lib/database/useWrite"
import { type MenuAction, showActionMenu } from "@/lib/feedback/dialog"
import type { Library } from "@/lib/library/library"
import { describeTarget } from "@/lib/vault/describeTarget"
import { chooseFile, clearTargetFile, runTestAppend } from "@/lib/vault/fileActions"
import type { VaultTarget } from "@/lib/vault/repository"

const COVER_WIDTH_PT = 22

type TargetAction = (library: Library, target: VaultTarget) => unknown

function TargetIcon({ book }: Pick<VaultTarget, "book">): ReactNode {
  if (!book) return <Icon icon={FileText} size={COVER_WIDTH_PT} />
  return <BookCover cover={getBookCover(book)} width={COVER_WIDTH_PT} />
}

interface VaultTargetRowProps {
  target: VaultTarget
  hasDefaultFile: boolean
}

/** The default file or a book's file. With a file, the row opens a menu. */
export function VaultTargetRow({ target, hasDefaultFile }: VaultTargetRowProps): ReactNode {
  const { t } = useTranslation()
  const { write, isWriting } = useWrite()
  const runAction = (action: TargetAction): Promise<boolean> =>
    write("vault.configure", library => action(library, target))
  const { book, file } = target
  const title = book?.title ?? t("vault.defaultFile")
  const rowProps = {
    title,
    subtitle: describeTarget(t, target, hasDefaultFile),
    leading: <TargetIcon book={book} />,
  }
  const chooseButton = (
    <Button
      size="small"
      label={t("vault.chooseFile")}
      accessibilityLabel={t("vault.chooseFileFor", { title })}
      onPress={() => runAction(chooseFile)}
    />
  )
  if (!file) {
    return <Row {...rowProps} trailing={<View className="max-w-[45%]">{chooseButton}</View>} />
  }

  const menuActions: MenuAction[] = [
    { label: t("vault.chooseFile"), icon: FolderOpen, onPress: () => runAction(chooseFile) },
    { label: t("vault.testAppend"), icon: FileCheck, onPress: () => runAction(runTestAppend) },
    {
      label: t("vault.removeChoice"),
      icon: Unlink,
      variant: "destructive",
      onPress: () => runAction(clearTargetFile),
    },
  ]
  return (
    <Row
      {...rowProps}
      subtitleColor={file.lastError ? "destructive-foreground" : undefined}
      trailing={isWriting ? <Spinner label={t("vault.working")} /> : <Icon icon={Ellipsis} />}
      onPress={() => showActionMenu(file.displayName, menuActions)}
    >
      {file.lastError === "accessLost" && chooseButton}
    </Row>
  )
}
