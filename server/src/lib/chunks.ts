import { setImmediate } from 'node:timers/promises'

/** The number of rows that one statement reads or writes. */
export const CHUNK_SIZE = 2000
/** Smaller, because another request waits for one such chunk at each of its I/O steps. */
const SYNCHRONOUS_CHUNK_SIZE = 250

export function splitIntoChunks<Item>(items: Item[], chunkSize = CHUNK_SIZE): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  )
}

/** Like `items.forEach`, but yields to the event loop after each chunk. */
export async function forEachInChunks<Item>(
  items: Item[],
  visit: (item: Item) => void,
): Promise<void> {
  for (const chunk of splitIntoChunks(items, SYNCHRONOUS_CHUNK_SIZE)) {
    chunk.forEach(visit)
    await setImmediate()
  }
}

/** Like `items.map`, but yields to the event loop after each chunk. */
export async function mapInChunks<Item, Result>(
  items: Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = []
  await forEachInChunks(items, (item) => results.push(transform(item)))
  return results
}

/** Concatenates the results of `selectChunk`, which reads up to `CHUNK_SIZE` rows after `lastRow`. */
export async function selectInChunks<Row>(
  selectChunk: (lastRow: Row | undefined) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = []
  for (;;) {
    const chunk = await selectChunk(rows.at(-1))
    rows.push(...chunk)
    if (chunk.length < CHUNK_SIZE) return rows
  }
}
