import { zodResolver } from "@hookform/resolvers/zod"
import type { BookSearchResult } from "@margent/shared"
import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { type Control, useForm, useFormState, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { type PhotoSource, usePhotoPicker } from "@/lib/capture/usePhotoPicker"
import { useWrite } from "@/lib/database/useWrite"
import { confirmAction } from "@/lib/feedback/dialog"
import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import { useLibrary } from "@/lib/library/LibraryContext"
import type { Database } from "@/services/services"

import {
  bookFormSchema,
  type BookFormParams,
  type BookFormValues,
  createEmptyFormValues,
  getBookFormValues,
} from "./bookForm"
import type { Cover } from "./cover"
import { countBooks, getBook, saveBook } from "./repository"
import { useCoverLoader } from "./useCoverLoader"
import { useCoverPhoto } from "./useCoverPhoto"

export interface BookForm {
  control: Control<BookFormValues>
  cover: Cover
  isNewBook: boolean
  isCoverLoading: boolean
  isSaving: boolean
  chooseCover: (cover: Cover) => void
  pickCover: (source: PhotoSource) => Promise<void>
  applySearchResult: (result: BookSearchResult) => void
  submitForm: () => Promise<void>
}

function getDefaultValues(database: Database, bookId: string): BookFormValues {
  const book = getBook(database, bookId)
  return book ? getBookFormValues(book) : createEmptyFormValues(countBooks(database))
}

function useDiscardPrompt(hasUnsavedChanges: boolean, onDiscard: () => void): void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t("books.form.discardQuestion"),
      confirmLabel: t("common.discard"),
      variant: "destructive",
      cancelLabel: t("books.form.keepEditing"),
    })
    if (!isConfirmed) return
    onDiscard()
    navigation.dispatch(data.action)
  })
}

/** The state of the Book Form. It leaves the screen after a successful save. */
export function useBookForm(params: BookFormParams): BookForm {
  const { database, files, createId } = useLibrary()
  const navigation = useNavigation()
  // The id is fixed before the first save, so a double tap writes one row.
  const [bookId] = useState(() => params.bookId ?? createId())
  const [isNewBook] = useState(() => !getBook(database, bookId))
  const [defaultValues] = useState(() => getDefaultValues(database, bookId))
  const { control, getValues, handleSubmit, setValue } = useForm({
    defaultValues,
    values: params.bookDraft && { ...defaultValues, ...params.bookDraft },
    resetOptions: { keepDefaultValues: true },
    resolver: zodResolver(bookFormSchema),
  })
  const { isDirty } = useFormState({ control })
  const cover = useWatch({ control, name: "cover" })

  const setCover = (newCover: Cover): void => setValue("cover", newCover, { shouldDirty: true })
  const coverLoader = useCoverLoader(setCover)
  const coverPhoto = useCoverPhoto(params.coverPhotos ?? [], uri => {
    coverLoader.cancelLoad()
    setCover({ kind: "temporary", uri })
  })
  const pickPhotos = usePhotoPicker()
  const { write, isWriting } = useWrite()
  const [isSaved, setIsSaved] = useState(false)

  useDiscardPrompt(isDirty && !isSaved, coverPhoto.deleteOriginals)
  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])

  const temporaryUri = cover.kind === "temporary" ? cover.uri : null
  useEffect(() => {
    if (temporaryUri !== null) return () => void deleteTemporaryFiles(files, [temporaryUri])
  }, [temporaryUri, files])

  function chooseCover(newCover: Cover): void {
    coverLoader.cancelLoad()
    coverPhoto.deleteOriginals()
    setCover(newCover)
  }

  async function pickCover(source: PhotoSource): Promise<void> {
    const { title, author, externalId } = getValues()
    const bookDraft = { title, author, externalId }
    coverPhoto.loadPhotos(await pickPhotos(source, { purpose: "cover", bookId, bookDraft }, 1))
  }

  async function saveValues(values: BookFormValues): Promise<void> {
    if (!(await write("books.save", library => saveBook(library, bookId, values)))) return
    coverPhoto.deleteOriginals()
    setIsSaved(true)
  }

  function applySearchResult({ title, author, externalId, coverUrl }: BookSearchResult): void {
    const options = { shouldDirty: true, shouldValidate: true }
    setValue("title", title, options)
    setValue("externalId", externalId, options)
    if (author !== null) setValue("author", author, options)
    if (coverUrl !== null) coverLoader.loadCover(coverUrl)
  }

  return {
    control,
    cover,
    isNewBook,
    isCoverLoading: coverLoader.isLoading || coverPhoto.isLoading,
    isSaving: isWriting || isSaved,
    chooseCover,
    pickCover,
    applySearchResult,
    submitForm: handleSubmit(saveValues),
  }
}
