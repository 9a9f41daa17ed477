import { MAX_PAGE_NUMBER, MIN_PAGE_NUMBER } from "@margent/shared"

export type ParsedPage = { isValid: true; page: number | null } | { isValid: false }

const PAGE_PATTERN = /^(?:p\.?|page|第)?\s*(\d+)\s*[页頁]?$/i

/** Parses a page field such as "12", "p.12", "１２" or "第12页". Blank input means no page. */
export function parsePageNumber(input: string): ParsedPage {
  const text = input.normalize("NFKC").trim()
  if (text === "") return { isValid: true, page: null }

  const page = Number(PAGE_PATTERN.exec(text)?.[1])
  const isInRange = page >= MIN_PAGE_NUMBER && page <= MAX_PAGE_NUMBER
  return isInRange ? { isValid: true, page } : { isValid: false }
}
