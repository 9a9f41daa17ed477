export interface BookQuery {
  field: "isbn" | "title"
  value: string
}

/** Such as "ISBN-13:", "eISBN" or "书号:". */
const LABEL_PATTERN = /(?:(?:e-?)?ISBN(?:[ -]?1[03])?|(?:标准|標準)?(?:书号|書號))[ :#-]*/
/** An ISBN-13 or ISBN-10, with any separators between its digits. */
const NUMBER_PATTERN = /9[ .-]*7[ .-]*[89](?:[ .-]*\d){10}|\d(?:[ .-]*\d){8}[ .-]*[\dX]/
/** The end, a barcode's five-digit price, or text such as "(pbk.)" or the class code "/I·1876". */
const SUFFIX_PATTERN = /[ .-]*(?:$|[^\d .-])| \d{5}$/
const ISBN_PATTERN = new RegExp(
  `^["“(]?(?:${LABEL_PATTERN.source}){0,2}(${NUMBER_PATTERN.source})(?:${SUFFIX_PATTERN.source})`,
  "i"
)

function findIsbn(text: string): string | undefined {
  const number = ISBN_PATTERN.exec(text.replace(/\p{Dash}/gu, "-"))?.[1]
  return number?.replace(/[ .-]/g, "").toUpperCase()
}

/** Classifies `typedText` as an ISBN or a title, and normalizes character width and spacing. */
export function parseBookQuery(typedText: string): BookQuery {
  const text = typedText.normalize("NFKC").replace(/\s+/g, " ").trim()
  // Text copied from a web page has invisible direction marks.
  const isbn = findIsbn(text.replace(/\p{Format}/gu, "").trim())
  if (isbn) return { field: "isbn", value: isbn }
  return { field: "title", value: text.replace(/^《([^《》]+)》$/, "$1") }
}
