const MAX_CAUSE_DEPTH = 3
const MAX_FRAME_COUNT = 10

/** The properties by which libraries and this app classify an error. */
const CODE_PROPERTIES = ["code", "reason", "status"]
const IDENTIFIER_PATTERN = /^\w{1,64}$/
/** Captures the function's name and the position, and omits the script's path or URL. */
const FRAME_PATTERN = /^\s+at (?:(?:async |new )?([\w$.<>]{1,80}) )?.*?(\d{1,9}:\d{1,9})\)?$/

/** Phrases from the messages of the JavaScript engine, React, SQLite and the two systems. */
const DIAGNOSTIC_PHRASES = [
  "cannot read property",
  "cannot convert",
  "is not a function",
  "doesn't exist",
  "maximum call stack size",
  "maximum update depth",
  "out of memory",
  "database or disk is full",
  "database is locked",
  "disk image is malformed",
  "disk i/o error",
  "file is not a database",
  "unable to open database",
  "no such table",
  "no such column",
  "syntax error",
  "unique constraint",
  "foreign key constraint",
  "not null constraint",
  "check constraint",
  "no space left",
  "no such file",
  "does not exist",
  "already exists",
  "permission",
  "read-only",
  "network error",
  "timeout",
]

function listCodes(error: Error): string[] {
  return CODE_PROPERTIES.flatMap(property => {
    const value: unknown = Reflect.get(error, property)
    const isCode =
      typeof value === "number" || (typeof value === "string" && IDENTIFIER_PATTERN.test(value))
    return isCode ? `${property}=${value}` : []
  })
}

function listPhrases(error: Error): string[] {
  const message = String(error.message).toLowerCase()
  return DIAGNOSTIC_PHRASES.filter(phrase => message.includes(phrase)).map(phrase => `"${phrase}"`)
}

function listFrames({ stack, message }: Error): string[] {
  // The stack starts with the message, whose lines can look like frames.
  const lines = String(stack).replace(message, "").split("\n")
  const frames = lines.flatMap(line => {
    const match = FRAME_PATTERN.exec(line)
    if (!match) return []
    const [, functionName = "anonymous", position] = match
    return `  ${functionName}@${position}`
  })
  return frames.slice(0, MAX_FRAME_COUNT)
}

/**
 * Returns the class, codes, stack frames and causes of `error`. A message can quote SQL parameters,
 * a file name or a URL, so only the entries of DIAGNOSTIC_PHRASES that occur in it are returned.
 */
export function describeError(error: unknown, causeDepth = 0): string {
  if (!(error instanceof Error)) return `value of type ${typeof error}`

  const name = IDENTIFIER_PATTERN.test(error.name) ? error.name : "Error"
  const lines = [[name, ...listCodes(error), ...listPhrases(error)].join(" "), ...listFrames(error)]
  if (error.cause !== undefined && causeDepth < MAX_CAUSE_DEPTH) {
    lines.push(`caused by ${describeError(error.cause, causeDepth + 1)}`)
  }
  return lines.join("\n")
}
