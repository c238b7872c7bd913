import { setImmediate } from 'node:timers/promises'

const BATCH_SIZE = 2000

/** Calls `visit` for each of `items`, and yields to the event loop between batches. */
export async function visitInBatches<Item>(
  items: Item[],
  visit: (item: Item) => void,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % BATCH_SIZE === 0) await setImmediate()
    visit(item)
  }
}
