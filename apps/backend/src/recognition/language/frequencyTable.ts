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

  /** Compares the start of the key at `index` with `prefix`, without copying it. */
  function comparePrefix(index: number, prefix: string): number {
    const keyLength = keyOffsets[index + 1] - keyOffsets[index]
    for (let position = 0; position < prefix.length; position++) {
      if (position === keyLength) return -1
      const difference =
        joinedKeys.charCodeAt(keyOffsets[index] + position) - prefix.charCodeAt(position)
      if (difference !== 0) return difference
    }
    return 0
  }

  /** Returns the index of the first key whose comparison with `prefix` is at least `minOrder`. */
  function findIndex(prefix: string, minOrder: number): number {
    let low = 0
    let high = keyOffsets.length - 1
    while (low < high) {
      const middle = (low + high) >> 1
      if (comparePrefix(middle, prefix) < minOrder) low = middle + 1
      else high = middle
    }
    return low
  }

  function sumWeights(firstPrefix: string, endPrefix: string, endOrder: number): number {
    const startIndex = findIndex(firstPrefix, 0)
    if (comparePrefix(startIndex, firstPrefix) !== 0) return 0
    return cumulativeWeights[findIndex(endPrefix, endOrder)] - cumulativeWeights[startIndex]
  }

  return {
    getWeight: key => sumWeights(key, `${key}\u0000`, 0),
    getPrefixWeight: prefix => sumWeights(prefix, prefix, 1),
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
