export interface BookQuery {
  field: "isbn" | "title"
  value: string
}

/** Matches an ISBN-13 or ISBN-10 without separators, after an optional label such as "ISBN13:". */
const ISBN_PATTERN = /^(?:ISBN(?:10|13)?:?)?(97[89]\d{10}|\d{9}[\dX])$/

/** Spaces, dashes, and the invisible direction marks in an ISBN copied from a web page. */
const ISBN_SEPARATORS = /[\s\p{Dash}\p{Format}]/gu

/** Classifies `typedText` as an ISBN or a title, and normalizes character width and spacing. */
export function parseBookQuery(typedText: string): BookQuery {
  const text = typedText.normalize("NFKC").replace(/\s+/g, " ").trim()
  const isbn = ISBN_PATTERN.exec(text.replace(ISBN_SEPARATORS, "").toUpperCase())?.[1]
  return isbn ? { field: "isbn", value: isbn } : { field: "title", value: text }
}
