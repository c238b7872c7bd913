type Props = { creatorId: string }

export function CreatorWithdrawals(_props: Props) {
  return null
}
