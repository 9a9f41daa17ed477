let textCount = 0

export function createUniqueText(prefix) {
  textCount += 1
  return `${prefix} ${textCount}.`
}

/** Each file has unique content, so that an upload can be traced to it. */
function createFile({ controls }) {
  const bytes = new TextEncoder().encode(createUniqueText("File"))
  return controls.files.addTemporaryFile({ name: "file", bytes })
}

export function createMask(library, source) {
  const hasPng = source === "mask" || source === "words"
  return {
    photo: { uri: createFile(library), width: 1500, height: 2000 },
    boxes: [],
    selection: { passageIndexes: [], strokes: [] },
    excerptSource: { kind: source, ...(hasPng && { pngUri: createFile(library) }) },
    page: { page: null, pageSource: null },
  }
}
