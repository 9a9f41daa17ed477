import fc from "fast-check"

/** Returns an arbitrary of copies of `original` with up to three small deletions or insertions. */
export function mutateBytes(original) {
  const editArbitrary = fc.record({
    index: fc.noBias(fc.nat(original.length - 1)),
    deletedByteCount: fc.nat(2),
    insertedBytes: fc.uint8Array({ maxLength: 2 }),
  })
  const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 3 })
  return editsArbitrary.map(edits => edits.reduce(applyEdit, original))
}

function applyEdit(bytes, { index, deletedByteCount, insertedBytes }) {
  const tail = bytes.subarray(index + deletedByteCount)
  return Buffer.concat([bytes.subarray(0, index), insertedBytes, tail])
}
