type Props = { month?: string }

export function WalletExportButton(_props: Props) {
  return null
}
