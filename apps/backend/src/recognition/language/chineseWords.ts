/** Its dictionary holds Simplified and Traditional words. */
const wordSegmenter = new Intl.Segmenter("zh", { granularity: "word" })

/** Returns the words and punctuation marks of `text`. A character of no known word stands alone. */
export function splitChineseWords(text: string): string[] {
  return Array.from(wordSegmenter.segment(text), ({ segment }) => segment)
}
