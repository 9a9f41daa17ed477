import {
  type BookSearchResult,
  buildExcerpt,
  type DetectResponse,
  type ExcerptResponse,
  findSentences,
  findWords,
  type PageResponse,
  type RecognizedWord,
  type ThoughtResponse,
} from "@margent/shared"

interface StandInResponses {
  detect: Required<DetectResponse>
  excerpt: Required<ExcerptResponse>
  page: PageResponse
  thought: Required<ThoughtResponse>
  /** A relative `coverUrl` is resolved against the stand-in's own address. */
  books: BookSearchResult[]
}

/** A line, or its marked or unmarked part. Its characters are equally wide. */
interface Segment {
  text: string
  x: number
  y: number
  w: number
  h: number
  /** Set on marked print. */
  passageIndex?: number
}

export const COVER_PATH = "/stand-in/cover.jpg"

// From Walden (1854) by Henry David Thoreau.
const PARAGRAPHS: Segment[][] = [
  [
    {
      x: 0.12,
      y: 0.3,
      w: 0.74,
      h: 0.03,
      text: "I went to the woods because I wished to live deliberately,",
      passageIndex: 0,
    },
    {
      x: 0.12,
      y: 0.335,
      w: 0.54,
      h: 0.03,
      text: "to front only the essential facts of life.",
      passageIndex: 0,
    },
    {
      x: 0.12,
      y: 0.37,
      w: 0.74,
      h: 0.03,
      text: "I did not wish to live what was not life, living is so dear.",
    },
    {
      x: 0.12,
      y: 0.405,
      w: 0.74,
      h: 0.03,
      text: "I wanted to live deep and suck out all the marrow of life.",
    },
  ],
  [
    {
      x: 0.16,
      y: 0.565,
      w: 0.7,
      h: 0.03,
      text: "Still we live meanly, like ants; it is error upon error, and clout",
    },
    { x: 0.12, y: 0.6, w: 0.16, h: 0.03, text: "upon clout." },
    {
      x: 0.3,
      y: 0.6,
      w: 0.48,
      h: 0.03,
      text: "Our life is frittered away by detail.",
      passageIndex: 1,
    },
    { x: 0.12, y: 0.635, w: 0.46, h: 0.03, text: "Simplicity, simplicity, simplicity!" },
  ],
]
/** Above the first passage. */
const REMARK: Segment = { x: 0.5, y: 0.25, w: 0.4, h: 0.04, text: "What is essential for me?" }
/** The low-confidence words of the print and of the remark. */
const PRINT_ALTERNATIVES = new Map([["frittered", ["fritters", "flittered"]]])
const REMARK_ALTERNATIVES = new Map([
  ["essential", ["essentials", "especial"]],
  ["me", ["we", "one", "us"]],
])

/** `text` contains the segment's text once. */
function getWords(
  segment: Segment,
  text: string,
  alternativesByWord: Map<string, string[]>
): RecognizedWord[] {
  const offset = text.indexOf(segment.text)
  const characterWidth = segment.w / segment.text.length
  return findWords(segment.text).map(({ start, end }) => {
    const alternatives = alternativesByWord.get(segment.text.slice(start, end)) ?? []
    return {
      start: offset + start,
      end: offset + end,
      x: segment.x + start * characterWidth,
      y: segment.y,
      w: (end - start) * characterWidth,
      h: segment.h,
      isLowConfidence: alternatives.length > 0,
      alternatives,
    }
  })
}

function createPrintResponses(): Pick<StandInResponses, "detect" | "excerpt" | "page"> {
  const pageText = PARAGRAPHS.map(segments => segments.map(({ text }) => text).join(" ")).join(
    "\n\n"
  )
  const getPrintedWords = (segment: Segment): RecognizedWord[] =>
    getWords(segment, pageText, PRINT_ALTERNATIVES)
  const page = {
    text: pageText,
    words: PARAGRAPHS.flat().flatMap(getPrintedWords),
    sentences: findSentences(pageText),
    hasUnreadableText: false,
  }
  const boxes = PARAGRAPHS.flat().filter(segment => segment.passageIndex !== undefined)
  const markedIndexes = boxes
    .flatMap(getPrintedWords)
    .map(({ start }) => page.words.findIndex(word => word.start === start))
  const { text, words, passages } = buildExcerpt(page, markedIndexes)
  const excerpt = { text, words, hasUnreadableText: false }
  return {
    page,
    excerpt,
    detect: { ...excerpt, boxes, passages, pageNumber: null, pageLabel: null },
  }
}

function createThoughtResponse(): StandInResponses["thought"] {
  const { text, ...box } = REMARK
  return {
    text,
    words: getWords(REMARK, text, REMARK_ALTERNATIVES),
    remarks: [{ start: 0, end: text.length, ...box }],
  }
}

/** All of them describe one page. */
export const DEFAULT_RESPONSES: StandInResponses = {
  ...createPrintResponses(),
  thought: createThoughtResponse(),
  books: [
    { externalId: "w1", title: "Walden", author: "Henry David Thoreau", coverUrl: COVER_PATH },
    { externalId: "w2", title: "Walden and Other Writings", author: null, coverUrl: null },
  ],
}
