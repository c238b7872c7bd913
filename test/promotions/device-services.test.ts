import { ImageManipulator } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { openAuthSessionAsync } from 'expo-web-browser'
import { deviceBrowserService } from '@/services/browser-service'
import { deviceImageService } from '@/services/image-service'

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))
// Only the file saved at the highest quality exceeds 1 MB.
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    name: 'banner.jpg',
    size: uri.includes('0.92') ? 1_200_000 : 400_000,
  })),
}))

function mockPickedPhoto(width: number, height: number) {
  const saveAsync = async ({ compress }: { compress: number }) => ({
    uri: `file:///${compress}.jpg`,
  })
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync }),
  }
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo.heic', width, height }] })
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never)
  return context
}

test.each([
  [4032, 3024, { originX: 0, originY: 840, width: 4032, height: 1344 }],
  [3001, 400, { originX: 900, originY: 0, width: 1200, height: 400 }],
])('a photo of %dx%d is cropped around its centre', async (width, height, expectedCrop) => {
  const context = mockPickedPhoto(width, height)
  await deviceImageService.pickBanner()
  expect(context.crop).toHaveBeenCalledWith(expectedCrop)
  expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 400 })
})

test('the quality is lowered until the file is under 1 MB', async () => {
  mockPickedPhoto(1200, 400)
  expect((await deviceImageService.pickBanner())?.source).toEqual({
    uri: 'file:///0.7.jpg',
    name: 'banner.jpg',
    type: 'image/jpeg',
  })
})

test('a photo under 1200x400 is refused', async () => {
  mockPickedPhoto(1080, 1920)
  await expect(deviceImageService.pickBanner()).rejects.toMatchObject({ code: 'image_too_small' })
})

test('cancelling the picker gives no file', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null })
  expect(await deviceImageService.pickBanner()).toBeNull()
})

test("the checkout closes on the app's return link", async () => {
  await deviceBrowserService.openCheckout('https://platform.test/pay')
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://platform.test/pay',
    'sanggar://transactions/',
    { preferEphemeralSession: true },
  )
})
