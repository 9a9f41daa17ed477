import { readFileSync, writeFileSync } from "node:fs"
import { gzipSync } from "node:zlib"

import { PAIR_COUNTS_PATH, WORD_COUNTS_PATH } from "@margent/backend/recognition/language/lexicon"

/** Rarer words are mostly names and misprints, and rarer pairs would quadruple the file. */
const MIN_COUNT = 2
/** Rare strings this short are mostly names that look like the parts of a divided word. */
const MAX_SHORT_WORD_LENGTH = 4
const MIN_SHORT_WORD_COUNT = 10
/** Words that only spaces separate. */
const PHRASE_PATTERN = /\p{L}+(?:[' ]\p{L}+)*/gu

/** Returns the keys that it wrote. */
function writeCounts(
  path: string,
  keys: string[],
  isKept: (key: string, count: number) => boolean
): Set<string> {
  const counts = new Map<string, number>()
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1)
  const entries = [...counts].filter(([key, count]) => count >= MIN_COUNT && isKept(key, count))
  const rows = entries.map(([key, count]) => `${key}\t${count}\n`)
  writeFileSync(path, gzipSync(rows.sort().join(""), { level: 9 }))
  console.log(`Wrote ${rows.length} counts to ${path}`)
  return new Set(entries.map(([key]) => key))
}

const textPaths = process.argv.slice(2)
if (textPaths.length === 0) throw new Error("usage: countWords.ts TEXT_FILE...")
const text = textPaths.map(path => readFileSync(path, "utf8")).join("\n")
const phrases = Array.from(
  text.toLowerCase().replaceAll("’", "'").matchAll(PHRASE_PATTERN),
  ([phrase]) => phrase.split(" ")
)
const vocabulary = writeCounts(
  WORD_COUNTS_PATH,
  phrases.flat(),
  (word, count) =>
    /^[a-z']+$/.test(word) && (word.length > MAX_SHORT_WORD_LENGTH || count >= MIN_SHORT_WORD_COUNT)
)
writeCounts(
  PAIR_COUNTS_PATH,
  phrases.flatMap(words => words.slice(1).map((word, index) => `${words[index]} ${word}`)),
  pair => pair.split(" ").every(word => vocabulary.has(word))
)
