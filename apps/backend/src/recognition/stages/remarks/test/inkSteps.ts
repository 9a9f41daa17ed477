const STEPS = {
  P: { other: 0, print: 0.99, handwriting: 0.01 },
  H: { other: 0, print: 0.01, handwriting: 0.99 },
  p: { other: 0, print: 0.8, handwriting: 0.2 },
  h: { other: 0, print: 0.2, handwriting: 0.8 },
  _: { other: 0.98, print: 0.01, handwriting: 0.01 },
}

/** Returns one step per character: print, handwriting or a gap. Lower case has low confidence. */
export function parseSteps(pattern) {
  return [...pattern].map(key => STEPS[key])
}
