import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32"
import { mersenne } from "pure-rand/generator/mersenne"

export interface Random {
  /** Returns a uniform number in [min, max). */
  getFloat(min?: number, max?: number): number
  /** Returns a uniform integer in [min, max]. */
  getInteger(min: number, max: number): number
  getBoolean(probability?: number): boolean
  pickItem<Item>(items: readonly Item[]): Item
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed)
  const getFloat = (min = 0, max = 1): number => min + uniformFloat32(generator) * (max - min)
  const getInteger = (min: number, max: number): number => Math.floor(getFloat(min, max + 1))
  return {
    getFloat,
    getInteger,
    getBoolean: (probability = 0.5) => getFloat() < probability,
    pickItem: items => items[getInteger(0, items.length - 1)],
  }
}
