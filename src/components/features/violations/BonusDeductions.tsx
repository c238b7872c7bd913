type Props = { creatorId: string; displayName: string; month: string }

export function BonusDeductions(_props: Props) {
  return null
}
