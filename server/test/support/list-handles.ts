import type { Client } from './client.js'

/** Follows a creator list's cursors to its end, and returns the handles of each page. */
export async function listHandlePages(
  client: Client,
  path: string,
  query: object,
): Promise<string[][]> {
  const pages: string[][] = []
  let cursor: string | undefined
  do {
    const { body } = await client
      .get(path)
      .query({ ...query, cursor })
      .expect(200)
    pages.push(body.items.map((item: { handle: string }) => item.handle))
    cursor = body.nextCursor ?? undefined
  } while (cursor)
  return pages
}
