import { normalizeTypography } from "../../language/typography"
import { joinParagraphLines } from "./joinParagraphLines"

/** A lone letter or short number is mostly a drawn sign, or a label in a printed figure. */
const REMARK_PATTERN = /\p{Script=Han}|\p{L}.*[\p{L}\d]|\d{3}/u
/** The period of a printed list marker can touch the answer that follows it. */
const LEADING_PERIOD_PATTERN = /^\. /

/** Returns one paragraph for each of `remarks`, whose lines are in reading order. */
export function assembleThought(remarks: readonly { text: string }[][]): string {
  return remarks
    .map(remark => normalizeTypography(joinParagraphLines(remark.map(line => line.text))))
    .map(text => text.replace(LEADING_PERIOD_PATTERN, ""))
    .filter(text => REMARK_PATTERN.test(text))
    .join("\n\n")
}
