/** Returns CTC steps with a blank after each position. A string stands for certain characters. */
export function createSteps(...positions: (string | Record<string, number>)[]) {
  return positions
    .flatMap(position =>
      typeof position === "string" ? [...position].map(text => ({ [text]: 1 })) : [position]
    )
    .flatMap(probabilities => [
      Object.entries(probabilities).map(([text, probability]) => ({ text, probability })),
      [{ text: "", probability: 1 }],
    ])
}
