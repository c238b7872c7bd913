type Props = {
  creatorId: string
  displayName: string
  month: string
  bonusIdr: number
  deductionIdr: number
}

export function CutBonusButton(_props: Props) {
  return null
}
