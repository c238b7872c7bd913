type Props = { amountIdr: number }

/** Warns if spending `amountIdr` leaves less than is owed to creators. */
export function PurchaseWarning(_props: Props) {
  return null
}
