type Props = { month: string }

export function RecapExportButton(_props: Props) {
  return null
}
