import type { TextRange } from "@margent/shared"

import type { NoteImage, Recognition, SplitPart } from "@/lib/database/schema"
import { pickColumns } from "@/lib/edits/mergeFields"
import type { Library } from "@/lib/library/library"
import { EMPTY_SELECTION, getBounds, selectBoxes } from "@/lib/mask/passages"
import { BLOCK_KINDS, type BlockKind, getBlock, toNoteColumns } from "@/lib/notes/blocks"
import { type BlockWord, getBlockWords, hasUnreadableText } from "@/lib/notes/blockWords"
import { EXPORT_STATE_COLUMNS } from "@/lib/notes/exportState"
import {
  getImageKey,
  isPageImage,
  type NoteWithImages,
  replaceNoteImages,
} from "@/lib/notes/images"
import { createPageRange, type PageRange } from "@/lib/notes/pageLabel"
import { createRecognition, packBoxes } from "@/lib/notes/recognitions"
import { type NoteChanges, updateNote } from "@/lib/notes/repository"
import { findParagraphs, joinSections, type Section, sliceSection } from "@/lib/notes/textSections"
import { copySharedJobs } from "@/lib/recognition/jobs"

import { pairRemarks } from "./pairRemarks"
import { copyImage, insertSibling, substituteOwnPassages } from "./siblings"

/** The content of one of the resulting notes. */
type Part = Record<BlockKind, Section<BlockWord>>

const EMPTY_SECTION: Section<BlockWord> = { text: "", words: [] }

function listImageWords({ words }: Section<BlockWord>, image: NoteImage): BlockWord[] {
  return words.filter(word => word.imageId === image.id)
}

function sliceBlock(
  note: NoteWithImages,
  kind: BlockKind,
  ranges: TextRange[]
): Section<BlockWord>[] {
  const { text } = getBlock(note, kind)
  const words = getBlockWords(note, kind, text)
  return ranges.map(range => sliceSection({ text, words }, range))
}

/** A paragraph that the reader added to the thought stays with the one before it. */
function createParts(note: NoteWithImages, passageRanges: TextRange[]): Part[] {
  const passages = sliceBlock(note, "excerpt", passageRanges)
  const parts = passages.map((excerpt): Part => ({ excerpt, thought: EMPTY_SECTION }))
  let partIndex = 0
  for (const remark of sliceBlock(note, "thought", findParagraphs(note.thoughtText))) {
    const image = note.images.find(image => image.id === remark.words.at(0)?.imageId)
    if (image) {
      const box = getBounds(listImageWords(remark, image))
      const passageBoxes = passages.map(passage => listImageWords(passage, image))
      partIndex = pairRemarks([box], passageBoxes, image)[0] ?? parts.length
    }
    parts[partIndex] ??= { excerpt: EMPTY_SECTION, thought: EMPTY_SECTION }
    parts[partIndex].thought = joinSections([parts[partIndex].thought, remark])
  }
  return parts
}

/** Returns the passage, or the remark of a part that has none. */
function getMainSection({ excerpt, thought }: Part): Section<BlockWord> {
  return excerpt.text === "" ? thought : excerpt
}

/** A passage without positions can be on any of the pages. */
function isOnImage(part: Part, image: NoteImage): boolean {
  const section = getMainSection(part)
  return section.words.length === 0 ? isPageImage(image) : listImageWords(section, image).length > 0
}

function createSplitPart(part: Part, image: NoteImage, isOwn: boolean): SplitPart {
  const isRemark = part.excerpt.text === ""
  const boxes = isRemark
    ? [getBounds(listImageWords(part.thought, image))]
    : listImageWords(part.excerpt, image)
  return { kind: isRemark ? "remark" : "passage", boxes: packBoxes(boxes, image), isOwn }
}

/** Returns `image` as the note of `ownPart` holds it. */
function restrictImage(image: NoteImage, ownPart: Part, parts: Part[]): NoteImage {
  const partsOnImage = parts.filter(part => isOnImage(part, image))
  if (partsOnImage.length < 2) return image

  const words = listImageWords(ownPart.excerpt, image)
  const selectionWithoutWords = ownPart.excerpt.text === "" ? EMPTY_SELECTION : image.maskSelection
  const newParts = partsOnImage.map(part => createSplitPart(part, image, part === ownPart))
  return {
    ...image,
    maskSelection: words.length > 0 ? selectBoxes(words) : selectionWithoutWords,
    splitId: image.splitId ?? getImageKey(image),
    splitParts: [
      ...substituteOwnPassages(
        image.splitParts.filter(part => part.kind === "passage" || !part.isOwn),
        newParts.filter(part => part.kind === "passage")
      ),
      ...newParts.filter(part => part.kind === "remark"),
    ],
  }
}

/** The first part also keeps the images that no part is on, such as those added for reference. */
function listPartImages({ images }: NoteWithImages, part: Part, parts: Part[]): NoteImage[] {
  const unusedImages = images.filter(image => !parts.some(other => isOnImage(other, image)))
  const ownImages = images.filter(image => isOnImage(part, image))
  return part === parts[0] ? [...ownImages, ...unusedImages] : ownImages
}

/** Narrows the range of a merged note, if it tells the page of each image. */
function getPartPages(note: NoteWithImages, part: Part): PageRange {
  const { page, lastPage } = note
  const pageImages = note.images.filter(isPageImage)
  if (page === null || lastPage === null) return { page, lastPage }
  const isConsecutive = pageImages.length === lastPage - page + 1
  if (!isConsecutive && (pageImages.length !== 2 || note.isPageRemoved)) return { page, lastPage }

  const pages = isConsecutive ? pageImages.map((_, index) => page + index) : [page, lastPage]
  return createPageRange(pages.filter((_, index) => isOnImage(part, pageImages[index])))
}

/** Returns one recognition for each image that `section` runs through. */
function createRecognitions(
  section: Section<BlockWord>,
  imageBySourceId: Map<string, NoteImage>,
  hasUnreadableText: boolean
): Recognition[] {
  const { text, words } = section
  const firstWords = words.filter((word, index) => word.imageId !== words[index - 1]?.imageId)
  return firstWords.flatMap(({ start, imageId }, index) => {
    const range = {
      start: index === 0 ? 0 : start,
      end: firstWords[index + 1]?.start ?? text.length,
    }
    const result = { ...sliceSection(section, range), hasUnreadableText }
    const image = imageBySourceId.get(imageId)
    return image ? createRecognition(result, image) : []
  })
}

function getPartColumns(
  note: NoteWithImages,
  part: Part,
  imageBySourceId: Map<string, NoteImage>
): NoteChanges {
  const [excerptColumns, thoughtColumns] = BLOCK_KINDS.map(kind => {
    const block = getBlock(note, kind)
    const { text } = part[kind]
    return toNoteColumns(kind, {
      ...block,
      text,
      status: kind === "excerpt" && text === "" ? "skipped" : block.status,
      recognitions: createRecognitions(part[kind], imageBySourceId, hasUnreadableText(block)),
    })
  })
  return {
    // The vault already has the text of each part.
    ...pickColumns(note, [...EXPORT_STATE_COLUMNS, "mergedNotes", "isPageRemoved"]),
    ...getPartPages(note, part),
    ...excerptColumns,
    ...thoughtColumns,
  }
}

/** A draft, a suggestion or a second version could not be divided between the notes. */
export function hasUndecidedText(note: NoteWithImages): boolean {
  return BLOCK_KINDS.map(kind => getBlock(note, kind)).some(
    block => block.draft !== null || block.suggestion !== null || block.conflictingTexts.length > 0
  )
}

/**
 * Makes a note of each of the excerpt's `passageRanges` with the remarks beside it, and one of each
 * other remark. Returns their ids, of which the first is that of `note`. Call it inside a transaction.
 */
export function splitNote(
  library: Library,
  note: NoteWithImages,
  passageRanges = findParagraphs(note.excerptText),
  createNoteId: (section: Section<BlockWord>) => string = () => library.createId()
): string[] {
  if (passageRanges.length < 2 || hasUndecidedText(note)) return [note.id]

  const { database } = library
  const parts = createParts(note, passageRanges)
  return parts.map((part, position) => {
    const id = position === 0 ? note.id : createNoteId(getMainSection(part))
    const imageBySourceId = new Map(
      listPartImages(note, part, parts).map((source, order) => {
        const image = { ...restrictImage(source, part, parts), order }
        return [source.id, position === 0 ? image : copyImage(image, id)]
      })
    )
    const images = [...imageBySourceId.values()]
    const columns = getPartColumns(note, part, imageBySourceId)
    if (position === 0) {
      const movedImages = note.images.filter(image => !imageBySourceId.has(image.id))
      const removedImageKeys = [...note.removedImageKeys, ...movedImages.map(getImageKey)]
      updateNote(database, id, { ...columns, removedImageKeys })
      replaceNoteImages(database, id, images)
    } else {
      insertSibling(database, note, position, { ...columns, id, images })
      copySharedJobs(library, note.id, id)
    }
    return id
  })
}
