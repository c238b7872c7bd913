import * as Sharing from 'expo-sharing'
import { Share } from 'react-native'
import { deviceShareService } from '@/services/share-service'

const mockFiles = new Map<string, Uint8Array>()

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory: string, name: string) => {
    const uri = `${directory}/${name}`
    return {
      uri,
      create(options?: { overwrite: boolean }) {
        if (mockFiles.has(uri) && !options?.overwrite) throw new Error(`${uri} already exists`)
      },
      write: (content: Uint8Array) => mockFiles.set(uri, content),
    }
  }),
}))

function sharePdf(baseName: string, bytes: number[]): Promise<void> {
  return deviceShareService.shareFile({
    baseName,
    extension: 'pdf',
    content: Uint8Array.from(bytes).buffer,
  })
}

beforeEach(() => mockFiles.clear())

test('text is shared as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await deviceShareService.shareText('Net: Rp 920.000')
  expect(share).toHaveBeenCalledWith({ message: 'Net: Rp 920.000' })
})

test('a file is shared from the cache with the type that each platform needs', async () => {
  await sharePdf('statement', [1, 2])
  expect(Sharing.shareAsync).toHaveBeenLastCalledWith('file:///cache/statement.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  })
})

test('sharing a file again replaces the earlier copy', async () => {
  await sharePdf('statement', [1, 2])
  await sharePdf('statement', [3])
  expect([...mockFiles.values()]).toEqual([Uint8Array.of(3)])
})

test('a handle cannot move the file out of the cache directory', async () => {
  await sharePdf('statement-../a b', [1])
  expect([...mockFiles.keys()]).toEqual(['file:///cache/statement-..-a-b.pdf'])
})
