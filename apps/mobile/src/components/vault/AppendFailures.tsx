import type { TFunction } from "i18next"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BookCover } from "@/components/books/BookCover"
import { Button } from "@/components/ui/Button"
import { Icon } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { getBookCover } from "@/lib/books/cover"
import { useWrite } from "@/lib/database/useWrite"
import { recreateMissingFiles, resolveAndRetry, retryFailures } from "@/lib/vault/appendAllFlow"
import { closeAppendAllSheet } from "@/lib/vault/appendAllStore"
import { type BookFailure, hasFailureReason } from "@/lib/vault/resolveFailure"

import { ROW_ICON_WIDTH_PT } from "./VaultChoiceRow"

function getFailureTitle(t: TFunction, failure: BookFailure): string {
  if (failure.status === "failed") return t(`vault.failures.${failure.reason}.title`)
  return t(failure.status === "unconfirmed" ? "vault.unconfirmed.title" : "vault.noFile")
}

/** One row for each book that Append all could not write. A row opens the question about it. */
export function AppendFailures({ failures }: { failures: BookFailure[] }): ReactNode {
  const { t } = useTranslation()
  const { write } = useWrite()
  const missingFileFailures = failures.filter(failure => hasFailureReason(failure, "fileMissing"))
  return (
    <>
      <View className="-mx-4 border-b border-border">
        {failures.map(failure => {
          const { book } = failure.request
          return (
            <Row
              key={book.id}
              title={book.title}
              subtitle={getFailureTitle(t, failure)}
              subtitleColor="destructive-foreground"
              leading={<BookCover cover={getBookCover(book)} width={ROW_ICON_WIDTH_PT} />}
              trailing={<Icon icon={ChevronRight} />}
              onPress={() => write("vault.appendAll", library => resolveAndRetry(library, failure))}
            />
          )
        })}
      </View>
      <View className="gap-2">
        <Button
          label={t("common.tryAgain")}
          onPress={() => write("vault.appendAll", library => retryFailures(library, failures))}
        />
        {missingFileFailures.length > 1 && (
          <Button
            label={t("vault.all.createFiles", { fileCount: missingFileFailures.length })}
            onPress={() =>
              write("vault.appendAll", library =>
                recreateMissingFiles(library, missingFileFailures)
              )
            }
          />
        )}
        <Button variant="plain" label={t("common.close")} onPress={closeAppendAllSheet} />
      </View>
    </>
  )
}
