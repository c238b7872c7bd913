type Props = { month: string; isProvisional: boolean; isPaidExternally: boolean }

export function MonthActions(_props: Props) {
  return null
}
