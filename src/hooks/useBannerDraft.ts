import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { describeError } from '@/api/errors'
import { promotionsApi, type BannerImage } from '@/api/promotions'
import { useServices } from '@/services/services'
import { createUploadBody, type UploadFile } from '@/services/upload-file'
import { useApiQuery } from './useApiQuery'
import { useWrite } from './useWrite'

const POLL_INTERVAL_MS = 1000
const UPLOAD_TIMEOUT_MS = 60_000

export type BannerPhase = 'uploading' | 'queued' | 'generating'

export type BannerDraft = {
  /** The latest image that is ready. It stays if a later attempt fails. */
  image: BannerImage | undefined
  phase: BannerPhase | undefined
  errorMessage: string | undefined
  generateImage: (title: string) => void
  pickImage: () => void
}

function getGenerationPhase(image: BannerImage | undefined): BannerPhase | undefined {
  return image?.status === 'queued' || image?.status === 'generating' ? image.status : undefined
}

/** Polls `queuedImage` until its status is `ready` or `failed`. */
function useGeneratedImage(queuedImage: BannerImage | undefined): BannerImage | undefined {
  const { data } = useApiQuery(promotionsApi.getImage(queuedImage?.id ?? ''), {
    enabled: queuedImage !== undefined,
    refetchInterval: ({ state }) =>
      getGenerationPhase(state.data ?? queuedImage) !== undefined && POLL_INTERVAL_MS,
  })
  return queuedImage && (data ?? queuedImage)
}

/** The image of an unsubmitted promotion: uploaded, or generated from its title. */
export function useBannerDraft(): BannerDraft {
  const { t } = useTranslation()
  const { images } = useServices()
  const [image, setImage] = useState<BannerImage>()
  const writeOptions = { showsErrorInline: true, invalidates: [] }
  const generation = useWrite({ ...writeOptions, request: promotionsApi.generateBanner })
  const upload = useWrite({
    ...writeOptions,
    request: (file: UploadFile) => promotionsApi.uploadImage(createUploadBody(file)),
    sendOptions: () => ({ timeout: UPLOAD_TIMEOUT_MS }),
    onSuccess: (uploadedImage) => setImage(uploadedImage),
  })
  const picker = useMutation({
    mutationFn: images.pickBanner,
    onSuccess: (file) => file && upload.submit(file),
  })
  const generatedImage = useGeneratedImage(generation.result)
  if (generatedImage?.status === 'ready' && generatedImage.id !== image?.id) {
    setImage(generatedImage)
  }

  function getPhase(): BannerPhase | undefined {
    if (picker.isPending || upload.isPending) return 'uploading'
    return generation.isPending ? 'queued' : getGenerationPhase(generatedImage)
  }

  function getErrorMessage(): string | undefined {
    if (picker.error) return describeError(picker.error)
    if (generatedImage?.status === 'failed') return t('promotions.banner.failed')
    return upload.errorMessage ?? generation.errorMessage
  }

  function resetAttempts(): void {
    for (const attempt of [picker, upload, generation]) attempt.reset()
  }

  return {
    image,
    phase: getPhase(),
    errorMessage: getErrorMessage(),
    generateImage(title) {
      resetAttempts()
      generation.submit(title)
    },
    pickImage() {
      resetAttempts()
      picker.mutate()
    },
  }
}
