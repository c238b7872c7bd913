type Props = { month: string }

export function CashFlowSummary(_props: Props) {
  return null
}
