import type { BookSearchResult } from "@margent/shared"
import { useNavigation } from "@react-navigation/native"
import ScanBarcode from "lucide-react-native/icons/scan-barcode"
import Search from "lucide-react-native/icons/search"
import { type ReactNode, useEffect, useEffectEvent } from "react"
import { type Control, useController, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { Button } from "@/components/ui/Button"
import { TextField } from "@/components/ui/TextField"
import type { BookFormError, BookFormValues } from "@/lib/books/bookForm"
import type { BookForm } from "@/lib/books/useBookForm"
import { useBookSearch } from "@/lib/books/useBookSearch"
import type { RootScreenProps } from "@/navigation/routes"

import { BookSearchResults } from "./BookSearchResults"

interface BookTextFieldProps {
  control: Control<BookFormValues>
  name: "title" | "author"
  trailing?: ReactNode
}

function BookTextField({ control, name, trailing }: BookTextFieldProps): ReactNode {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  const errorKey = fieldState.error?.message as BookFormError | undefined
  return (
    <TextField
      ref={ref}
      label={t(`books.form.${name}`)}
      placeholder={t(`books.form.${name}Placeholder`)}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={errorKey && t(`books.form.errors.${errorKey}`)}
      trailing={trailing}
    />
  )
}

interface BookFieldsProps {
  form: BookForm
  scannedIsbn?: string
}

/** Title and author, with the metadata search. */
export function BookFields({ form, scannedIsbn }: BookFieldsProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation<RootScreenProps<"BookForm">["navigation"]>()
  const search = useBookSearch()
  const title = useWatch({ control: form.control, name: "title" }).trim()

  const lookUpIsbn = useEffectEvent((isbn: string) => {
    search.startSearch(isbn)
    navigation.setParams({ scannedIsbn: undefined })
  })
  useEffect(() => {
    if (scannedIsbn) lookUpIsbn(scannedIsbn)
  }, [scannedIsbn])

  function openScanner(): void {
    Keyboard.dismiss()
    navigation.navigate("IsbnScanner")
  }

  function lookUpTitle(): void {
    Keyboard.dismiss()
    search.startSearch(title)
  }

  async function chooseResult(result: BookSearchResult): Promise<void> {
    search.clearSearch()
    await form.applySearchResult(result)
  }

  return (
    <>
      <Button
        size="small"
        icon={ScanBarcode}
        label={t("camera.isbn.action")}
        onPress={openScanner}
        className="self-center"
      />
      <BookTextField
        control={form.control}
        name="title"
        trailing={
          <Button
            isInBar
            variant="plain"
            size="small"
            icon={Search}
            label={t("books.lookUp.action")}
            isDisabled={title === ""}
            onPress={lookUpTitle}
          />
        }
      />
      <BookSearchResults search={search} onChoose={chooseResult} />
      <BookTextField control={form.control} name="author" />
    </>
  )
}
