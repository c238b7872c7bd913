import { buffer } from 'node:stream/consumers'
import { constants, inflateRawSync } from 'node:zlib'
import yauzl, { type Entry, type ZipFile } from 'yauzl'
import { fileErrors } from './file-errors.js'
import {
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_COMPRESSION_RATIO,
  MAX_UNPACKED_BYTES,
  RATIO_EXEMPT_BYTES,
} from './limits.js'

export type WorkbookPart = { path: string; content: Buffer }

export function isWorksheet({ path }: WorkbookPart): boolean {
  return /worksheets\/[^/]+\.xml$/i.test(path)
}

function assertUnpackedSize(packedBytes: number, unpackedBytes: number): void {
  const maxBytes = Math.min(
    MAX_UNPACKED_BYTES,
    Math.max(RATIO_EXEMPT_BYTES, packedBytes * MAX_COMPRESSION_RATIO),
  )
  if (unpackedBytes > maxBytes) throw fileErrors.unpackedTooLarge(Math.floor(maxBytes / 2 ** 20))
}

/** Throws as soon as the entry inflates past the size that it declares. */
async function readEntry(archive: ZipFile, entry: Entry): Promise<Buffer> {
  const data = await buffer(await archive.openReadStreamPromise(entry, { decodeFileData: false }))
  if (!entry.isCompressed()) return data
  // One output chunk of the declared size avoids both a stream's round trips and a final copy.
  const chunkSize = Math.max(entry.uncompressedSize + 1, constants.Z_MIN_CHUNK)
  return inflateRawSync(data, { chunkSize, maxOutputLength: chunkSize })
}

/** Returns the XML parts of an XLSX archive, within `MAX_UNPACKED_BYTES`. */
export async function unpackWorkbook(content: Buffer): Promise<WorkbookPart[]> {
  const archive = await yauzl.fromBufferPromise(content)
  if (archive.entryCount > MAX_ARCHIVE_ENTRY_COUNT) throw fileErrors.unsupportedFormat()
  const entries: Entry[] = []
  for await (const entry of archive.eachEntry()) entries.push(entry)

  // Entries may share compressed data, so that counts too.
  const sizes = entries.map((entry) => Math.max(entry.uncompressedSize, entry.compressedSize))
  assertUnpackedSize(
    content.length,
    sizes.reduce((sum, size) => sum + size, 0),
  )
  // An incompressible entry would otherwise raise the limit for a zip bomb beside it.
  for (const entry of entries) assertUnpackedSize(entry.compressedSize, entry.uncompressedSize)
  if (entries.some((entry) => entry.isEncrypted())) throw fileErrors.passwordProtected()
  if (!entries.some((entry) => /^xl\/workbook\d*\.xml$/i.test(entry.fileName))) {
    throw fileErrors.unsupportedFormat()
  }

  const parts: WorkbookPart[] = []
  for (const entry of entries.filter(({ fileName }) => /\.(?:xml|rels)$/i.test(fileName))) {
    parts.push({ path: entry.fileName, content: await readEntry(archive, entry) })
  }
  return parts
}
