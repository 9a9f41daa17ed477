export interface StoredTextChange {
  /** What the field shows, including an input method's uncommitted text. */
  fieldText: string
  previousStoredText: string
  storedText: string
}

/**
 * Decides whether a field takes a block's new stored text. It does only if it holds nothing that
 * the reader typed: setting a field's value also ends an input method's composition.
 */
export function shouldShowStoredText(change: StoredTextChange): boolean {
  return change.fieldText === change.previousStoredText && change.fieldText !== change.storedText
}
