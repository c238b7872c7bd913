import { unescape } from 'node:querystring'
import { promisify } from 'node:util'
import type { Request, Response } from 'express'
import multer from 'multer'
import { ApiError } from './errors.js'

export type UploadedFile = { name: string; content: Buffer }

/** Reads a multipart body into `request.file` and `request.body`. */
export async function receiveUpload(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<void> {
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 10_000 }
  try {
    await promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'))(request, response)
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      const maxMegabytes = Math.round(maxBytes / 2 ** 20)
      throw new ApiError(413, 'file_too_large', `The file is larger than ${maxMegabytes} MB.`, {
        maxMegabytes,
      })
    }
    throw new ApiError(
      400,
      'invalid_request',
      'Expected a multipart body with one file in the field "file".',
    )
  }
}

export function getUploadedFile(request: Request): UploadedFile {
  if (!request.file) {
    throw new ApiError(400, 'invalid_request', 'The multipart field "file" is required.')
  }
  // React Native percent-encodes the name. `unescape` leaves a stray `%` as it is.
  return { name: unescape(request.file.originalname), content: request.file.buffer }
}
