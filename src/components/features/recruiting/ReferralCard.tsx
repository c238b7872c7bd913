import { useTranslation } from 'react-i18next'
import type { Website } from '@/api/recruiting'
import { Card } from '@/components/primitives/Card'
import { Skeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { QrCode } from './QrCode'

type Props = { website: Website }

export function ReferralCard({ website }: Props) {
  const { t } = useTranslation()
  return (
    <Card className="items-center">
      <QrCode text={website.referralUrl} label={t('recruiting.share.qrLabel')} />
      <Text variant="overline" className="mt-3">
        {t('recruiting.share.referralCode')}
      </Text>
      <Text variant="title" selectable>
        {website.referralCode}
      </Text>
      <Text variant="footnote" color="textSecondary" className="text-center">
        {t('recruiting.share.scanHint')}
      </Text>
    </Card>
  )
}

export function ReferralCardSkeleton() {
  return (
    <Card className="items-center gap-3">
      <Skeleton className="size-52" />
      <Skeleton className="h-8 w-2/5" />
      <Skeleton className="h-4 w-3/4" />
    </Card>
  )
}
