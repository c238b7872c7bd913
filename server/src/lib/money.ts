export const MAX_AMOUNT_IDR = 10n ** 15n

/** Diamond rates are stored in ten-thousandths of a rupiah. */
export const RATE_DECIMALS = 4

/** Percentages are stored in basis points. */
export const PERCENT_DECIMALS = 2

/** Converts a number with at most `decimals` decimals to an exact integer: (0.29, 2) gives 29. */
export function scaleDecimal(value: number, decimals: number): number {
  return Number(value.toFixed(decimals).replace('.', ''))
}

export function unscaleDecimal(scaledValue: number, decimals: number): number {
  return scaledValue / 10 ** decimals
}

/** Returns `basisPoints` of the non-negative `amountIdr`, rounded down. */
export function applyBasisPoints(amountIdr: bigint, basisPoints: number): bigint {
  return (amountIdr * BigInt(basisPoints)) / 10_000n
}

export const minAmount = (first: bigint, second: bigint): bigint =>
  first < second ? first : second
export const maxAmount = (first: bigint, second: bigint): bigint =>
  first > second ? first : second

export function sumAmounts(amounts: bigint[]): bigint {
  return amounts.reduce((total, amount) => total + amount, 0n)
}

/** Formats an amount for text that the server writes: `Rp 1.250.000`, `−Rp 250.000`. */
export function formatRupiah(amountIdr: bigint): string {
  const digits = (amountIdr < 0n ? -amountIdr : amountIdr).toLocaleString('id-ID')
  return `${amountIdr < 0n ? '−' : ''}Rp ${digits}`
}
