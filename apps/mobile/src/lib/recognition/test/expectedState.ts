/** What the reader has done, recorded independently of the database. */
export class ExpectedState {
  hasConsent = false
  /** By id, for every note that exists: the columns that recognition must not change. */
  protectedColumns = new Map()
  /** By note id: the blocks whose recognition was requested and not canceled. */
  requestedBlocks = new Map()
  /** Files of captures that a kill interrupted, which a launch removes after seven days. */
  interruptedPaths = new Set()

  constructor(serverUrl) {
    this.serverUrl = serverUrl
  }

  protectColumns(noteId, columns) {
    const expected = { ...this.protectedColumns.get(noteId), ...columns }
    for (const kind of ["excerpt", "thought"]) {
      // Recognition fills an empty block that has no draft.
      if (expected[`${kind}Text`] === "" && !expected[`${kind}Draft`])
        delete expected[`${kind}Text`]
    }
    this.protectedColumns.set(noteId, expected)
  }

  recordRequest(noteId, isRequestedByBlock) {
    if (!this.hasConsent) return
    this.requestedBlocks.set(noteId, { ...this.requestedBlocks.get(noteId), ...isRequestedByBlock })
  }

  recordConsent(isGiven) {
    this.hasConsent = isGiven
    if (!isGiven) this.requestedBlocks.clear()
  }
}
