// Unlike a text, these fields cannot keep two versions, so the restore's summary names the other one.
import { BOOK_FIELDS } from "@/lib/books/bookFields"
import type { Book, Note } from "@/lib/database/schema"
import { listOverruledFields, type RowVersions } from "@/lib/edits/mergeFields"
import { NOTE_FIELDS } from "@/lib/notes/noteFields"

const PAGE_AND_BOOK_FIELDS = NOTE_FIELDS.filter(
  ({ columns: [name] }) => name === "page" || name === "bookId"
)

/** A field that both phones changed, and in which `merged` has this phone's value. */
export type OverruledValue =
  | ({ field: "title" | "author" | "cover" } & RowVersions<Book>)
  | ({ field: "page" | "book" } & RowVersions<Note>)

/** Omits a removed author and a preset cover, with which the reader loses nothing. */
export function listOverruledBookValues(versions: RowVersions<Book>): OverruledValue[] {
  const { incoming } = versions
  // Without a recorded edit, the same photo can have two paths: restores of format 1 changed them.
  const hasNewPhoto = incoming.coverKind === "custom" && "coverKind" in incoming.editIds
  return listOverruledFields(BOOK_FIELDS, versions).flatMap((name): OverruledValue[] => {
    if (name === "coverKind") return hasNewPhoto ? [{ ...versions, field: "cover" }] : []
    const isText = name === "title" || name === "author"
    return isText && incoming[name] !== null ? [{ ...versions, field: name }] : []
  })
}

export function listOverruledNoteValues(versions: RowVersions<Note>): OverruledValue[] {
  return listOverruledFields(PAGE_AND_BOOK_FIELDS, versions).map(name => ({
    ...versions,
    field: name === "page" ? "page" : "book",
  }))
}
