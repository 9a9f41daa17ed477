/** The limit of ext4 and F2FS, and at most that of APFS, NTFS and exFAT. */
const MAX_FILE_NAME_BYTES = 255
const FALLBACK_STEM = "Notes"

/** Rejected by a file system or, like `#^[]`, unusable in an Obsidian link. */
const INVALID_CHARACTER_PATTERN = /[<>:"/\\|?*#^[\]\p{Cc}\p{Cs}\p{Bidi_Control}]/gu
/** A leading dot hides a file, and Windows drops trailing dots and spaces. */
const INVALID_EDGE_PATTERN = /^[. ]+|[. ]+$/g
const WINDOWS_DEVICE_PATTERN = /^(?:con|prn|aux|nul|(?:com|lpt)[\d¹²³])(?= *(?:\.|$))/i

/** Measures the decomposed form, which Apple's systems store. */
function countBytes(text: string): number {
  return new TextEncoder().encode(text.normalize("NFD")).length
}

function truncateText(text: string, maxByteCount: number): string {
  const characters = [...text].slice(0, maxByteCount)
  while (countBytes(characters.join("")) > maxByteCount) characters.pop()
  return characters.join("")
}

/** Returns `title` and `ending` as a name that is valid on every file system. */
export function getFileName(
  title: string,
  ending: string,
  maxByteCount = MAX_FILE_NAME_BYTES
): string {
  const validTitle = title
    .normalize()
    .replace(INVALID_CHARACTER_PATTERN, " ")
    .replace(/\s+/g, " ")
    .replace(INVALID_EDGE_PATTERN, "")
    .replace(WINDOWS_DEVICE_PATTERN, "$&_")
  const stem = truncateText(validTitle, maxByteCount - countBytes(ending)).trimEnd()
  return (stem || FALLBACK_STEM) + ending
}

export function getMarkdownFileName(title: string, suffix = ""): string {
  return getFileName(title, `${suffix}.md`)
}
