import type { Book, Note, NoteImage } from "@/lib/database/schema"
import { type BlockKind, getBlock } from "@/lib/notes/blocks"

import type { ManifestBlock, ManifestBook, ManifestNote } from "./manifest"

/** Returns the entry name of a FileStore path, or null if there is no such file. */
export type GetEntryName = (path: string | null) => string | null

export function toManifestBook(book: Book, getEntryName: GetEntryName): ManifestBook {
  const { id, title, author, externalId, createdAt, updatedAt } = book
  const cover: ManifestBook["cover"] =
    book.coverKind === "custom"
      ? { kind: "custom", file: getEntryName(book.customCoverUri) }
      : { kind: "preset", presetCoverId: book.presetCoverId ?? 1 }
  return { id, title, author, cover, externalId, createdAt, updatedAt }
}

function toManifestBlock(note: Note, kind: BlockKind): ManifestBlock {
  const block = getBlock(note, kind)
  // A backup has no jobs, so nothing would finish a `processing` block.
  return { ...block, status: block.status === "processing" ? "pending" : block.status }
}

export function toManifestNote(
  note: Note,
  images: NoteImage[],
  getEntryName: GetEntryName
): ManifestNote {
  return {
    id: note.id,
    bookId: note.bookId,
    page: note.page,
    pageSource: note.pageSource,
    tags: note.tags,
    excerpt: toManifestBlock(note, "excerpt"),
    thought: toManifestBlock(note, "thought"),
    images: images.map(image => ({
      id: image.id,
      file: getEntryName(image.localUri),
      width: image.width,
      height: image.height,
      maskFile: getEntryName(image.maskUri),
      detectedBoxes: image.detectedBoxes,
      maskSelection: image.maskSelection,
    })),
    lastExportedAt: note.lastExportedAt,
    isChangedSinceExport: note.isChangedSinceExport,
    createdAt: note.createdAt,
    updatedAt: note.updatedAt,
  }
}
