type Request = { status: string; amountIdr: number; availableNetIdr: number }
type Recipient = { displayName: string; bankLabel: string | null }

export const exceedsAvailableNet = ({ status, amountIdr, availableNetIdr }: Request): boolean =>
  status === 'pending' && amountIdr > availableNetIdr

export const sumWithdrawals = (withdrawals: { amountIdr: number }[]): number =>
  withdrawals.reduce((total, { amountIdr }) => total + amountIdr, 0)

/** `Dinda Ayu · BCA •••• 4471` */
export const describeRecipient = ({ displayName, bankLabel }: Recipient): string =>
  bankLabel ? `${displayName} · ${bankLabel}` : displayName
