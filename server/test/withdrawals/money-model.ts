// The money rules in plain numbers, with no server code: Rp 75 a diamond, 20% commission, and a
// bonus of Rp 200.000 from 10,000 diamonds. Each operation returns whether it is accepted.

type ModelMonth = { diamonds: (number | null)[]; isPaidExternally: boolean }

export type ModelWithdrawal = {
  creatorIndex: number
  amountIdr: number
  status: string
  bonusMonth?: string
}
export type ModelViolation = {
  creatorIndex: number
  month: string
  deductionIdr: number
  isReversed?: boolean
}

const sumBy = <Item>(items: Item[], getAmount: (item: Item) => number): number =>
  items.reduce((total, item) => total + getAmount(item), 0)

export class MoneyModel {
  readonly months = new Map<string, ModelMonth>()
  readonly withdrawals = new Map<string, ModelWithdrawal>()
  readonly violations = new Map<string, ModelViolation>()

  constructor(public balanceIdr: number) {}

  getRemainingBonus(creatorIndex: number, month: string): number {
    const diamonds = this.months.get(month)?.diamonds[creatorIndex] ?? 0
    const deductedIdr = sumBy([...this.violations.values()], (cut) =>
      cut.creatorIndex === creatorIndex && cut.month === month && !cut.isReversed
        ? cut.deductionIdr
        : 0,
    )
    return Math.max(0, (diamonds >= 10_000 ? 200_000 : 0) - deductedIdr)
  }

  private sumNets(creatorIndex: number, lastMonth = '9999'): number {
    return sumBy([...this.months], ([month, { diamonds, isPaidExternally }]) =>
      isPaidExternally || month > lastMonth
        ? 0
        : (diamonds[creatorIndex] ?? 0) * 60 + this.getRemainingBonus(creatorIndex, month),
    )
  }

  private sumWithdrawals(
    creatorIndex: number,
    isCounted: (withdrawal: ModelWithdrawal) => boolean,
  ): number {
    const activeWithdrawals = [...this.withdrawals.values()].filter(
      (item) => item.creatorIndex === creatorIndex && !['rejected', 'failed'].includes(item.status),
    )
    return sumBy(activeWithdrawals.filter(isCounted), (item) => item.amountIdr)
  }

  getAvailableNet(creatorIndex: number): number {
    return (
      this.sumNets(creatorIndex) -
      this.sumWithdrawals(creatorIndex, ({ status }) => status !== 'pending')
    )
  }

  getBonusPayout(creatorIndex: number, month: string): number {
    if (this.months.get(month)?.isPaidExternally) return 0
    const getUnpaidNet = (lastMonth: string): number =>
      this.sumNets(creatorIndex, lastMonth) -
      this.sumWithdrawals(creatorIndex, ({ bonusMonth = '' }) => bonusMonth <= lastMonth)
    const unpaidBonusIdr =
      this.getRemainingBonus(creatorIndex, month) -
      this.sumWithdrawals(creatorIndex, ({ bonusMonth }) => bonusMonth === month)
    return Math.max(0, Math.min(unpaidBonusIdr, getUnpaidNet(month), getUnpaidNet('9999')))
  }

  changeBalance(changeIdr: number): boolean {
    if (this.balanceIdr + changeIdr < 0) return false
    this.balanceIdr += changeIdr
    return true
  }

  approveWithdrawal(withdrawal: ModelWithdrawal): boolean {
    if (withdrawal.status !== 'pending') return withdrawal.status !== 'rejected'
    if (withdrawal.amountIdr > this.getAvailableNet(withdrawal.creatorIndex)) return false
    if (!this.changeBalance(-withdrawal.amountIdr)) return false
    withdrawal.status = 'approved'
    return true
  }

  finishWithdrawal(withdrawal: ModelWithdrawal, status: 'rejected' | 'paid' | 'failed'): boolean {
    if (withdrawal.status !== (status === 'rejected' ? 'pending' : 'approved')) {
      return withdrawal.status === status
    }
    withdrawal.status = status
    return this.changeBalance(status === 'failed' ? withdrawal.amountIdr : 0)
  }

  attachDeduction(violation: ModelViolation, deductionIdr: number): boolean {
    if (violation.deductionIdr > 0) return false
    if (deductionIdr > this.getRemainingBonus(violation.creatorIndex, violation.month)) return false
    violation.deductionIdr = deductionIdr
    return true
  }
}
