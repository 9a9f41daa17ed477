import { hasFullWidth } from "@margent/shared"
import { and, between, eq, ne } from "drizzle-orm"

import { MAX_IMAGES_PER_NOTE, type Note, notes } from "@/lib/database/schema"
import { getReadingDirection } from "@/lib/mask/wordLayout"
import { getBlockWords } from "@/lib/notes/blockWords"
import { getNotesWithImages, type NoteWithImages } from "@/lib/notes/images"
import { continuesSentence } from "@/lib/notes/joinBlockTexts"
import { getMergeRefusal } from "@/lib/notes/mergeNotes"
import { PAGE_ORDER } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

import { getLength, getMidpoint, getPhotoFrameBox, toFrameBox } from "./lineFrame"
import { hasUndecidedText } from "./splitNote"

// How far the first and the last word of a page can be from their corner, as ratios of the photo.
const MAX_ALONG_OFFSET = 0.45
const MAX_ACROSS_OFFSET = 0.3

/** Whether the excerpt's first or last word is in that corner of the page. Null if it is unknown. */
function isAtPageEdge(note: NoteWithImages, edge: "start" | "end"): boolean | null {
  const words = getBlockWords(note, "excerpt")
  const word = words.at(edge === "start" ? 0 : -1)
  const image = note.images.find(({ id }) => id === word?.imageId)
  if (!word || !image) return null

  const pageWords = words.filter(({ imageId }) => imageId === image.id)
  const direction = getReadingDirection(pageWords, image)
  const [box, photo] = [toFrameBox(word, direction, image), getPhotoFrameBox(direction, image)]
  const getOffset = (axis: "along" | "across"): number =>
    Math.abs(getMidpoint(box[axis]) - photo[axis][edge]) / getLength(photo[axis])
  return getOffset("along") < MAX_ALONG_OFFSET && getOffset("across") < MAX_ACROSS_OFFSET
}

/** Returns the id of the quote before `note`, if it breaks off on the previous page. */
function findUnfinishedQuote(database: Database, note: Note): string | null {
  if (note.page === null) return null
  const { id, bookId, page, lastPage, excerptText } = notes
  const isNearby = between(page, note.page - MAX_IMAGES_PER_NOTE, note.page)
  const quotes = database
    .select({ id, page, lastPage, excerptText })
    .from(notes)
    .where(and(eq(bookId, note.bookId), isNearby, ne(excerptText, "")))
    .orderBy(...PAGE_ORDER)
    .all()
  const index = quotes.findIndex(quote => quote.id === note.id)
  if (index < 1) return null

  const previous = quotes[index - 1]
  const isAdjacent = (previous.lastPage ?? previous.page) === note.page - 1
  const isUnfinished = continuesSentence(previous.excerptText.trim(), note.excerptText.trim())
  return isAdjacent && isUnfinished ? previous.id : null
}

/** Returns the id of the note whose last passage the first passage of `note` continues, or null. */
export function findContinuedNoteId(database: Database, note: Note): string | null {
  const previousId = note.isJoinDeclined ? null : findUnfinishedQuote(database, note)
  if (previousId === null) return null

  const pair = getNotesWithImages(database, [previousId, note.id])
  const edges = [isAtPageEdge(pair[0], "end"), isAtPageEdge(pair[1], "start")]
  if (edges.includes(false)) return null

  // Without positions, a capital more probably starts a sentence than a name.
  const [firstCharacter = ""] = note.excerptText.trim()
  const isMidSentence = /\p{Ll}/u.test(firstCharacter) || hasFullWidth(firstCharacter)
  if (edges.includes(null) && !isMidSentence) return null

  const isRefused = pair.some(hasUndecidedText) || getMergeRefusal(database, [previousId, note.id])
  return isRefused ? null : previousId
}
