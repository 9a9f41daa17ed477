import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32"
import { mersenne } from "pure-rand/generator/mersenne"

export interface Random {
  /** Returns a uniform number in [min, max). */
  getFloat(min?: number, max?: number): number
  /** Returns a uniform integer in [min, max]. */
  getInteger(min: number, max: number): number
  /** Returns a number in [min, max) whose logarithm is uniform. */
  getLogFloat(min: number, max: number): number
  /** Returns a bell-shaped number around 0 with the standard deviation `deviation`. */
  getJitter(deviation: number): number
  getBoolean(probability?: number): boolean
  pickItem<Item>(items: readonly Item[]): Item
  /** Returns a key of `weights`, with a probability proportional to its value. */
  pickKey<Key extends string>(weights: Record<Key, number>): Key
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed)
  const getFloat = (min = 0, max = 1): number => min + uniformFloat32(generator) * (max - min)
  const getInteger = (min: number, max: number): number => Math.floor(getFloat(min, max + 1))
  return {
    getFloat,
    getInteger,
    getLogFloat: (min, max) => min * (max / min) ** getFloat(),
    getJitter: deviation => (getFloat() - getFloat()) * Math.sqrt(6) * deviation,
    getBoolean: (probability = 0.5) => getFloat() < probability,
    pickItem: items => items[getInteger(0, items.length - 1)],
    pickKey<Key extends string>(weights: Record<Key, number>): Key {
      const keys = Object.keys(weights) as Key[]
      let totalWeight = 0
      const cumulativeWeights = keys.map(key => (totalWeight += weights[key]))
      const threshold = getFloat(0, totalWeight)
      return keys[cumulativeWeights.findIndex(weight => weight > threshold)]
    },
  }
}
