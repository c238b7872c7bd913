import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus'

export type Random = {
  /** Both bounds are included. */
  nextInteger: (min: number, max: number) => number
  pickItem: <Item>(items: readonly Item[]) => Item
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed)
  generator.jump()
  const nextInteger = (min: number, max: number): number => uniformInt(generator, min, max)
  return { nextInteger, pickItem: (items) => items[nextInteger(0, items.length - 1)]! }
}
