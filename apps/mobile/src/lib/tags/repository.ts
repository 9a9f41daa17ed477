import { sql } from "drizzle-orm"

import { notes } from "@/lib/database/schema"
import { getNote, updateNote } from "@/lib/notes/repository"
import type { Database } from "@/services/services"

import { mergeTags } from "./parseTags"

/** Returns each tag of the library once, the most used first. Reads every note. */
export function listTags(database: Database): string[] {
  const rows = database.all<{ name: string }>(sql`
    select tag.value as name from ${notes}, json_each(${notes.tags}) as tag
    group by tag.value order by count(*) desc, tag.value
  `)
  return mergeTags(rows.map(row => row.name))
}

export function addNoteTags(database: Database, noteId: string, addedTags: string[]): void {
  const storedTags = getNote(database, noteId)?.tags ?? []
  const tags = mergeTags(storedTags, addedTags)
  if (tags.some(tag => !storedTags.includes(tag))) updateNote(database, noteId, { tags })
}

export function removeNoteTag(database: Database, noteId: string, removedTag: string): void {
  const storedTags = getNote(database, noteId)?.tags ?? []
  updateNote(database, noteId, { tags: storedTags.filter(tag => tag !== removedTag) })
}
