import { File, Paths } from 'expo-file-system'
import * as Sharing from 'expo-sharing'
import { Share } from 'react-native'

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
}

export type SharedFile = {
  baseName: string
  extension: keyof typeof FILE_TYPES
  content: ArrayBuffer
}

export type ShareService = {
  shareText: (text: string) => Promise<void>
  shareFile: (file: SharedFile) => Promise<void>
}

export const deviceShareService: ShareService = {
  async shareText(text) {
    await Share.share({ message: text })
  },
  async shareFile({ baseName, extension, content }) {
    const file = new File(Paths.cache, `${baseName.replace(/[^\w.-]+/g, '-')}.${extension}`)
    file.create({ overwrite: true })
    file.write(new Uint8Array(content))
    await Sharing.shareAsync(file.uri, FILE_TYPES[extension])
  },
}
