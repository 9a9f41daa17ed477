import type { FrequencyEntry } from "./lexicon"

/** Weighted strings, packed into one sorted string to save memory. */
export interface FrequencyTable {
  /** Returns 0 for an absent `key`. */
  getWeight(key: string): number
  /** Returns the total weight of the keys that start with `prefix`. */
  getPrefixWeight(prefix: string): number
}

/** The weights of equal keys add up. */
export function createFrequencyTable(entries: Iterable<FrequencyEntry>): FrequencyTable {
  const { joinedKeys, keyOffsets, cumulativeWeights } = packEntries(entries)

  /** Returns the total weight of the keys that sort before `key`. */
  function getWeightBefore(key: string): number {
    let low = 0
    let high = keyOffsets.length - 1
    while (low < high) {
      const middle = (low + high) >> 1
      if (joinedKeys.slice(keyOffsets[middle], keyOffsets[middle + 1]) < key) low = middle + 1
      else high = middle
    }
    return cumulativeWeights[low]
  }

  return {
    getWeight: key => getWeightBefore(`${key}\u0000`) - getWeightBefore(key),
    getPrefixWeight: prefix => getWeightBefore(`${prefix}\uffff`) - getWeightBefore(prefix),
  }
}

function packEntries(entries: Iterable<FrequencyEntry>): {
  joinedKeys: string
  keyOffsets: Uint32Array
  cumulativeWeights: Float64Array
} {
  const sortedEntries = [...entries].sort((first, second) => (first[0] < second[0] ? -1 : 1))
  const keyOffsets = new Uint32Array(sortedEntries.length + 1)
  const cumulativeWeights = new Float64Array(sortedEntries.length + 1)
  sortedEntries.forEach(([key, weight], index) => {
    keyOffsets[index + 1] = keyOffsets[index] + key.length
    cumulativeWeights[index + 1] = cumulativeWeights[index] + weight
  })
  return { joinedKeys: sortedEntries.map(([key]) => key).join(""), keyOffsets, cumulativeWeights }
}
