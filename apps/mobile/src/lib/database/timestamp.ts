/** The current time in the ISO 8601 form of every `*At` column, which sorts as text. */
export function getTimestamp(): string {
  return new Date().toISOString()
}

/** Another phone's clock can be ahead, which would keep its books at the front of the shelf. */
export function clampTimestamp(timestamp: string): string {
  const now = getTimestamp()
  return timestamp < now ? timestamp : now
}
