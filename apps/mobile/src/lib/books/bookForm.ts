import { MAX_TITLE_LENGTH } from "@margent/shared"
import { z } from "zod"

import type { BookDraft } from "@/lib/capture/pendingPicker"
import type { Book } from "@/lib/database/schema"
import type { UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { normalizeForSearch } from "@/lib/search/searchText"

import { type Cover, getBookCover } from "./cover"
import { PRESET_COVERS } from "./presetCovers"

/** `bookDraft` and `coverPhotos` restore a form that an earlier launch left unsaved. */
export interface BookFormParams {
  /** The form adds a book unless one has this id. */
  bookId?: string
  bookDraft?: BookDraft
  coverPhotos?: UnsavedPhoto[]
  /** The barcode scanner's result. The form looks it up and clears it. */
  scannedIsbn?: string
}

/** Returns null for the EAN-13 of anything but a book. The camera has verified the check digit. */
export function parseIsbnBarcode(text: string): string | null {
  return /^97[89]\d{10}$/.test(text) ? text : null
}

/** Keys under `books.form.errors` in the text catalog. */
export type BookFormError = "titleRequired" | "tooLong"

const singleLineSchema = z
  .string()
  .overwrite(text => text.replace(/\s+/g, " ").trim())
  .max(MAX_TITLE_LENGTH, "tooLong" satisfies BookFormError)

export const bookFormSchema = z.object({
  title: singleLineSchema.min(1, "titleRequired" satisfies BookFormError),
  author: singleLineSchema,
  externalId: z.string().nullable(),
  cover: z.custom<Cover>(),
})
export type BookFormValues = z.infer<typeof bookFormSchema>

export function getBookFormValues(book: Book): BookFormValues {
  return {
    title: book.title,
    author: book.author ?? "",
    externalId: book.externalId,
    cover: getBookCover(book),
  }
}

/** Cycles through the presets, so that a shelf varies although the reader chooses no cover. */
export function createEmptyFormValues(bookCount: number): BookFormValues {
  const presetCoverId = (bookCount % PRESET_COVERS.length) + 1
  return { title: "", author: "", externalId: null, cover: { kind: "preset", presetCoverId } }
}

type BookIdentity = Pick<Book, "id" | "title" | "externalId">

/** Ignores the author, whose name is spelled in too many ways. */
function isSameWork(first: BookIdentity, second: BookIdentity): boolean {
  if (first.externalId !== null && first.externalId === second.externalId) return true
  return normalizeForSearch(first.title) === normalizeForSearch(second.title)
}

/** Returns a book on the shelf that `editedBook` duplicates, and did not before this edit. */
export function findDuplicateBook(shelf: Book[], editedBook: BookIdentity): Book | undefined {
  const savedBook = shelf.find(book => book.id === editedBook.id)
  return shelf.find(
    book => isSameWork(book, editedBook) && !(savedBook && isSameWork(book, savedBook))
  )
}
