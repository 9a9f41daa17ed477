// The app has no word list to tell "wood-chopper" from "beau-tiful".
import { eq } from "drizzle-orm"

import { notes } from "@/lib/database/schema"
import { askChoice } from "@/lib/feedback/dialog"
import { i18n } from "@/lib/i18n/i18n"
import type { Database } from "@/services/services"

import { containsSpelling, type DividedWord, findDividedWord } from "./joinBlockTexts"
import { getNotes } from "./repository"

/** Returns null if the excerpts of the book have both spellings, or neither. */
function findSpellingInBook(database: Database, bookId: string, word: DividedWord): string | null {
  const query = database
    .select({ text: notes.excerptText })
    .from(notes)
    .where(eq(notes.bookId, bookId))
  const excerpts = query.all().map(row => row.text)
  const spellings = [word.closed, word.hyphenated].filter(spelling =>
    containsSpelling(excerpts, spelling)
  )
  return spellings.length === 1 ? spellings[0] : null
}

function askForSpelling({ closed, hyphenated }: DividedWord): Promise<string | null> {
  return askChoice({
    title: i18n.t("notes.merge.spellingQuestion"),
    message: i18n.t("notes.merge.spellingMessage"),
    choices: [closed, hyphenated].map(spelling => ({ value: spelling, label: spelling })),
  })
}

/**
 * Returns the spelling of each word that is divided between two of the notes: the one that their
 * book uses elsewhere, or else the reader's. Resolves to null if the reader dismisses a question.
 */
export async function chooseSpellings(
  database: Database,
  noteIds: string[]
): Promise<string[] | null> {
  const quotes = getNotes(database, noteIds)
    .map(note => ({ bookId: note.bookId, text: note.excerptText.trim() }))
    .filter(quote => quote.text !== "")
  const spellings: string[] = []
  for (const [index, { bookId, text }] of quotes.slice(0, -1).entries()) {
    const word = findDividedWord(text, quotes[index + 1].text)
    if (!word) continue
    const spelling = findSpellingInBook(database, bookId, word) ?? (await askForSpelling(word))
    if (spelling === null) return null
    spellings.push(spelling)
  }
  return spellings
}
