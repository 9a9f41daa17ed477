import { strFromU8, strToU8, unzipSync, zipSync } from "fflate"

import { getBlock } from "@/lib/notes/blocks"

import { MANIFEST_FILE_NAME, manifestSchema } from "../manifest"
import type { NoteRecord } from "../rowSchemas"

/** Returns the backup in format 1, which records no edits and no merges. */
export function convertToFormat1(archive: Uint8Array): Uint8Array<ArrayBuffer> {
  const entries = unzipSync(archive)
  const readJson = (name: string) => JSON.parse(strFromU8(entries[name]))
  const { books, noteFiles } = manifestSchema.parse(readJson(MANIFEST_FILE_NAME))
  const manifest = {
    format: "margent-backup",
    version: 1,
    books: books.map(({ editIds, coverKind, presetCoverId, customCoverUri, ...book }) => ({
      ...book,
      cover: customCoverUri
        ? { kind: coverKind, file: customCoverUri }
        : { kind: coverKind, presetCoverId },
    })),
    notes: noteFiles.flatMap(readJson).map((record: NoteRecord) => {
      const note = { ...record.note, searchText: "" }
      const { id, bookId, page, pageSource, tags } = note
      const { lastExportedAt, isChangedSinceExport, createdAt, updatedAt } = note
      return {
        ...{ id, bookId, page, pageSource, tags },
        ...{ lastExportedAt, isChangedSinceExport, createdAt, updatedAt },
        excerpt: getBlock(note, "excerpt"),
        thought: getBlock(note, "thought"),
        images: record.images.map(({ editIds, originalId, localUri, maskUri, ...image }) => ({
          ...image,
          file: localUri,
          maskFile: maskUri,
        })),
      }
    }),
  }
  return new Uint8Array(
    zipSync({ ...entries, [MANIFEST_FILE_NAME]: strToU8(JSON.stringify(manifest)) }, { level: 0 })
  )
}
