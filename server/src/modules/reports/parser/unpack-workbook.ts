import { buffer } from 'node:stream/consumers'
import { promisify } from 'node:util'
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl'
import { fileErrors } from './file-errors.js'
import { MAX_ARCHIVE_ENTRY_COUNT, MAX_UNPACKED_BYTES } from './limits.js'

export type WorkbookPart = { path: string; content: Buffer }

const openArchive = promisify<Buffer, Options, ZipFile>(yauzl.fromBuffer)

function listEntries(archive: ZipFile): Promise<Entry[]> {
  const entries: Entry[] = []
  return new Promise((resolve, reject) => {
    archive
      .on('entry', (entry: Entry) => {
        entries.push(entry)
        archive.readEntry()
      })
      .on('end', () => resolve(entries))
      .on('error', reject)
      .readEntry()
  })
}

/**
 * Returns the XML parts of an XLSX archive. The declared sizes are checked against
 * `MAX_UNPACKED_BYTES` first, and yauzl aborts an entry that inflates past its declared size.
 */
export async function unpackWorkbook(content: Buffer): Promise<WorkbookPart[]> {
  const archive = await openArchive(content, { lazyEntries: true, validateEntrySizes: true })
  if (archive.entryCount > MAX_ARCHIVE_ENTRY_COUNT) throw fileErrors.unsupportedFormat()
  const entries = await listEntries(archive)

  const unpackedBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0)
  if (unpackedBytes > MAX_UNPACKED_BYTES) throw fileErrors.unpackedTooLarge()
  if (entries.some((entry) => entry.isEncrypted())) throw fileErrors.passwordProtected()
  if (!entries.some((entry) => /^xl\/workbook\d*\.xml$/i.test(entry.fileName))) {
    throw fileErrors.unsupportedFormat()
  }

  const openEntry = promisify<Entry, NodeJS.ReadableStream>(archive.openReadStream.bind(archive))
  const parts: WorkbookPart[] = []
  for (const entry of entries.filter(({ fileName }) => /\.(?:xml|rels)$/i.test(fileName))) {
    parts.push({ path: entry.fileName, content: await buffer(await openEntry(entry)) })
  }
  return parts
}
