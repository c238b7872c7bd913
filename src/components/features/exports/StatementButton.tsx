type Props = { creatorId: string; handle: string; month: string }

export function StatementButton(_props: Props) {
  return null
}
