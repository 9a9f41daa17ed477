/** What a Node context has and Hermes lacks, apart from the legacy HTML methods of strings. */
export const ABSENT_BUILT_INS = [
  "Array.fromAsync",
  "Array.prototype.toSorted",
  "ArrayBuffer.prototype.resize",
  "ArrayBuffer.prototype.transfer",
  "Atomics",
  "RegExp.escape",
  "RegExp.prototype.compile",
  "SharedArrayBuffer",
  "Uint8Array.prototype.__proto__.toReversed",
  "Uint8Array.prototype.__proto__.toSorted",
  "Uint8Array.prototype.__proto__.with",
  "WebAssembly",
]
