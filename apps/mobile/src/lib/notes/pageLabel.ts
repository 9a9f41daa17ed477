import { type DetectResponse, MAX_PAGE_NUMBER, MIN_PAGE_NUMBER } from "@margent/shared"

import type { Note } from "@/lib/database/schema"

export type PageRange = Pick<Note, "page" | "lastPage">
export type NotePage = Pick<Note, "page" | "lastPage" | "pageSource">

export const NO_PAGE: NotePage = { page: null, lastPage: null, pageSource: null }

/** A Roman page is stored as its value plus this, so that it sorts before page 1. */
const ROMAN_OFFSET = -1000
const ROMAN_ONES = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"]
const ROMAN_TENS = ["", "x", "xx", "xxx", "xl", "l", "lx", "lxx", "lxxx", "xc"]
/** By value, up to 399. */
const ROMAN_NUMERALS = ["", "c", "cc", "ccc"].flatMap(hundreds =>
  ROMAN_TENS.flatMap(tens => ROMAN_ONES.map(ones => hundreds + tens + ones))
)

const CHINESE_DIGITS = "〇一二三四五六七八九"
const CHINESE_NUMERAL_PATTERN = /^(?:(\d)千)?0?(?:(\d)百)?0?(?:(\d?)十)?(\d)?$/

const RANGE_SEPARATOR_PATTERN = /[\p{Pd}~−至到]+|\bto\b/u
const AFFIX_PATTERN = /^(?:pages?|p[pg]?\.?|[第页頁])|[页頁.?]+$/g

export function isValidPage(page: number): boolean {
  const isRoman = Boolean(ROMAN_NUMERALS[page - ROMAN_OFFSET])
  return isRoman || (page >= MIN_PAGE_NUMBER && page <= MAX_PAGE_NUMBER)
}

/** Returns NaN for a `numeral` that is not Arabic, Roman or Chinese. */
function parseNumeral(numeral: string): number {
  if (ROMAN_NUMERALS.includes(numeral)) return ROMAN_NUMERALS.indexOf(numeral) + ROMAN_OFFSET

  const digits = numeral
    .replace(/零/g, "〇")
    .replace(/[两兩]/g, "二")
    .replace(/[〇一二三四五六七八九]/g, digit => String(CHINESE_DIGITS.indexOf(digit)))
  if (/^(\d+|\d[,. ]\d{3})$/.test(digits)) return Number(digits.replace(/\D/, ""))

  const match = CHINESE_NUMERAL_PATTERN.exec(digits)
  if (!match) return NaN
  const [, thousands = "0", hundreds = "0", tens = "0", ones = "0"] = match
  return Number(thousands + hundreds + (tens || "1") + ones)
}

/** Returns the range from the lowest to the highest of `pages`. */
export function createPageRange(pages: (number | null)[]): PageRange {
  const knownPages = pages.filter(page => page !== null)
  if (knownPages.length === 0) return { page: null, lastPage: null }
  const [page, lastPage] = [Math.min(...knownPages), Math.max(...knownPages)]
  return { page, lastPage: lastPage === page ? null : lastPage }
}

/** Completes the end of an abbreviated range, such as 123–4. */
function expandLastPage(page: number, lastPage: number): number {
  if (page < 0 || lastPage < 0) return lastPage
  return Number(String(page).slice(0, -String(lastPage).length) + lastPage)
}

/**
 * Parses a page field such as "12", "xiv", "1,024", "pp. 12–13" or "第十二页". Blank input means no
 * page. Returns null for any other input.
 */
export function parsePageLabel(input: string): PageRange | null {
  const text = input
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .toLowerCase()
  if (text.trim() === "") return createPageRange([])

  const [page, end = page, ...otherPages] = text
    .split(RANGE_SEPARATOR_PATTERN)
    .map(part => parseNumeral(part.trim().replace(AFFIX_PATTERN, "").trim()))
  const lastPage = expandLastPage(page, end)
  const isValid = otherPages.length === 0 && [page, lastPage].every(isValidPage) && page <= lastPage
  return isValid ? createPageRange([page, lastPage]) : null
}

/** Returns "12", "xiv" or "92–93", or "" for no page. */
export function formatPageLabel({ page = null, lastPage = null }: Partial<PageRange>): string {
  const pages = [page, lastPage].filter(value => value !== null)
  return pages.map(value => (value < 0 ? ROMAN_NUMERALS[value - ROMAN_OFFSET] : value)).join("–")
}

export function getPrintedPage({ pageNumber, pageLabel }: DetectResponse): number | null {
  return pageNumber ?? parsePageLabel(pageLabel ?? "")?.page ?? null
}

export function getNotePage({ page, lastPage, pageSource }: NotePage): NotePage {
  return { page, lastPage, pageSource }
}

export function isPageGuessed({ pageSource }: NotePage): boolean {
  return pageSource === "sequence"
}

/** Whether the page is a guess, or is missing without the reader having cleared it. */
export function isPageUnknown(note: NotePage): boolean {
  return isPageGuessed(note) || (note.page === null && note.pageSource === null)
}

/** Like `formatPageLabel`, with "?" after a guess. */
export function formatNotePage(note: NotePage): string {
  return formatPageLabel(note) + (isPageGuessed(note) ? "?" : "")
}
