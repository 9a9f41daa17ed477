import { zodResolver } from "@hookform/resolvers/zod"
import type { BookSearchResult } from "@margent/shared"
import {
  CommonActions,
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native"
import { useEffect, useRef, useState } from "react"
import { type Control, useForm, useFormState, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { type PhotoSource, usePhotoPicker } from "@/lib/capture/usePhotoPicker"
import type { Book } from "@/lib/database/schema"
import { useWrite } from "@/lib/database/useWrite"
import { askChoice, confirmAction } from "@/lib/feedback/dialog"
import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import { i18n } from "@/lib/i18n/i18n"
import { useLibrary } from "@/lib/library/LibraryContext"
import type { Database } from "@/services/services"

import {
  bookFormSchema,
  type BookFormParams,
  type BookFormValues,
  createEmptyFormValues,
  findDuplicateBook,
  getBookFormValues,
} from "./bookForm"
import type { Cover } from "./cover"
import { countBooks, getBook, listShelfBooks, saveBook } from "./repository"
import { useCoverPhoto } from "./useCoverPhoto"
import { useResultCover } from "./useResultCover"

export interface BookForm {
  control: Control<BookFormValues>
  cover: Cover
  isNewBook: boolean
  isCoverLoading: boolean
  isSaving: boolean
  chooseCover: (cover: Cover) => void
  pickCover: (source: PhotoSource) => Promise<void>
  applySearchResult: (result: BookSearchResult) => Promise<void>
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

/** Deletes the file of a temporary `cover` when it is replaced or the form closes. */
function useCoverCleanup(cover: Cover | null): void {
  const { files } = useLibrary()
  const temporaryUri = cover?.kind === "temporary" ? cover.uri : null
  useEffect(() => {
    if (temporaryUri !== null) return () => void deleteTemporaryFiles(files, [temporaryUri])
  }, [temporaryUri, files])
}

function confirmCoverReplacement(): Promise<boolean> {
  return confirmAction({
    title: i18n.t("books.lookUp.replaceCover.title"),
    message: i18n.t("books.lookUp.replaceCover.message"),
    confirmLabel: i18n.t("books.lookUp.replaceCover.replace"),
    cancelLabel: i18n.t("books.lookUp.replaceCover.keep"),
  })
}

function askAboutDuplicate({ title, author }: Book): Promise<"open" | "save" | null> {
  return askChoice({
    title: i18n.t("books.duplicate.title", { title }),
    message: author ?? undefined,
    choices: [
      { value: "open", label: i18n.t("books.duplicate.open"), variant: "primary" },
      { value: "save", label: i18n.t("books.duplicate.save") },
    ],
    cancelLabel: i18n.t("books.form.keepEditing"),
  })
}

/**
 * The state of the Book Form. It keeps the reader's own author and cover while a search result is
 * shown, because they return when the next result has none.
 */
export function useBookForm(params: BookFormParams): BookForm {
  const { database, createId } = useLibrary()
  const navigation = useNavigation()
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
  const { write, isWriting } = useWrite()
  const authorsRef = useRef<{ own: string; result: string | null }>(null)

  const pickPhotos = usePhotoPicker()
  const ownCover = useWatch({ control, name: "cover" })
  const resultCover = useResultCover()
  const coverPhoto = useCoverPhoto(params.coverPhotos ?? [], uri =>
    setOwnCover({ kind: "temporary", uri })
  )
  const cover = resultCover.cover ?? ownCover
  useCoverCleanup(ownCover)
  useCoverCleanup(resultCover.cover)

  // Dispatched after the render that turns the discard prompt off.
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null)
  const hasChanges = isDirty || resultCover.cover !== null
  useDiscardPrompt(hasChanges && exitAction === null, coverPhoto.deleteOriginals)
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction)
  }, [exitAction, navigation])

  function closeForm(action: NavigationAction): void {
    coverPhoto.deleteOriginals()
    setExitAction(action)
  }

  function setOwnCover(newCover: Cover): void {
    resultCover.clearCover()
    setValue("cover", newCover, { shouldDirty: true })
  }

  function chooseCover(newCover: Cover): void {
    coverPhoto.deleteOriginals()
    setOwnCover(newCover)
  }

  async function pickCover(source: PhotoSource): Promise<void> {
    const { title, author, externalId } = getValues()
    const bookDraft = { title, author, externalId }
    coverPhoto.loadPhotos(await pickPhotos(source, { purpose: "cover", bookId, bookDraft }, 1))
  }

  async function saveValues(values: BookFormValues): Promise<void> {
    const duplicate = findDuplicateBook(listShelfBooks(database), { ...values, id: bookId })
    if (duplicate) {
      const choice = await askAboutDuplicate(duplicate)
      if (choice === "open") closeForm(StackActions.popTo("BookDetail", { bookId: duplicate.id }))
      if (choice !== "save") return
    }
    if (await write("books.save", library => saveBook(library, bookId, { ...values, cover }))) {
      closeForm(CommonActions.goBack())
    }
  }

  async function applySearchResult(result: BookSearchResult): Promise<void> {
    const shownAuthor = getValues("author")
    const ownAuthor =
      shownAuthor === authorsRef.current?.result ? authorsRef.current.own : shownAuthor
    authorsRef.current = { own: ownAuthor, result: result.author }

    const options = { shouldDirty: true, shouldValidate: true }
    setValue("title", result.title, options)
    setValue("author", result.author ?? ownAuthor, options)
    setValue("externalId", result.externalId, options)

    resultCover.clearCover()
    if (result.coverUrl === null) return
    const hasOwnImage = ownCover.kind !== "preset" || coverPhoto.isLoading
    if (!hasOwnImage || (await confirmCoverReplacement())) resultCover.loadCover(result.coverUrl)
  }

  return {
    control,
    cover,
    isNewBook,
    isCoverLoading: resultCover.isLoading || coverPhoto.isLoading,
    isSaving: isWriting || exitAction !== null,
    chooseCover,
    pickCover,
    applySearchResult,
    submitForm: handleSubmit(saveValues),
  }
}
