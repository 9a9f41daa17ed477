/** The current time in the ISO 8601 form of every `*At` column, which sorts as text. */
export function getTimestamp(): string {
  return new Date().toISOString()
}
