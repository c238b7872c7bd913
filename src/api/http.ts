import axios, { type AxiosRequestConfig } from 'axios'
import i18next from 'i18next'
import { toApiError } from './errors'
import type { ApiRequest } from './request'

export const REQUEST_TIMEOUT_MS = 15_000
const DOWNLOAD_TIMEOUT_MS = 60_000

export const http = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
})

export type SendOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress'> & {
  headers?: Record<string, string>
}

/** Sends `request` and rejects only with `ApiError`. An upload has no timeout. */
export async function sendRequest<Result>(
  request: ApiRequest<Result>,
  { headers, ...options }: SendOptions = {},
): Promise<Result> {
  const isUpload = request.body instanceof FormData
  try {
    const response = await http.request<Result>({
      method: request.method,
      url: request.path,
      params: request.query,
      data: request.body,
      ...(request.isDownload && { responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS }),
      ...(isUpload && { timeout: 0 }),
      headers: {
        'Accept-Language': i18next.language,
        // Without this, axios labels the form as URL-encoded, which Android refuses to send.
        ...(isUpload && { 'Content-Type': 'multipart/form-data' }),
        ...headers,
      },
      ...options,
    })
    return response.data
  } catch (error) {
    throw toApiError(error)
  }
}
