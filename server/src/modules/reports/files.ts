import { promisify } from 'node:util'
import { constants, gunzip, gzip } from 'node:zlib'
import { eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import type { UploadedFile } from '../../http/upload.js'
import { reportFiles } from './tables.js'

const MAX_FILE_NAME_LENGTH = 200

export type PackedFile = { name: string; gzippedContent: Buffer }

function normalizeFileName(name: string): string {
  const characters = Array.from(name.replace(/[\p{Control}\p{Surrogate}]/gu, ''))
  return characters.slice(-MAX_FILE_NAME_LENGTH).join('') || 'report'
}

/** Prepares `file` for storage. Gzip output makes PostgreSQL skip its own, slower compression. */
export async function packFile(file: UploadedFile): Promise<PackedFile> {
  const gzippedContent = await promisify(gzip)(file.content, { level: constants.Z_BEST_SPEED })
  return { name: normalizeFileName(file.name), gzippedContent }
}

export async function getFileContent(context: Context, fileId: string): Promise<Buffer> {
  const files = await context.db.select().from(reportFiles).where(eq(reportFiles.id, fileId))
  return promisify(gunzip)(requireRow(files, 'report file').content)
}
