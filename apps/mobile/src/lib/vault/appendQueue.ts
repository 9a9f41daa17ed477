// One queue for all files, because two different bookmarks can refer to the same file.
let lastOperation: Promise<unknown> = Promise.resolve()

/** Runs `operation` after every earlier one has settled. */
export function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation)
  lastOperation = result
  return result
}
