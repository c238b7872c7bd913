import { useState } from 'react'
import inputLimits from '@/api/input-limits.json'
import type { WithdrawalWithNet } from '@/api/withdrawals'
import { exceedsAvailableNet } from '@/lib/withdrawals'

export const MAX_BATCH_SIZE = inputLimits['post /withdrawals/approve'].withdrawalIds.maxItems

export type BatchSelection = {
  isActive: boolean
  selected: WithdrawalWithNet[]
  isAllSelected: boolean
  getItemState: (withdrawal: WithdrawalWithNet) => { isSelected: boolean; isDisabled: boolean }
  toggleItem: (withdrawal: WithdrawalWithNet) => void
  toggleAll: () => void
  startSelecting: () => void
  stopSelecting: () => void
}

/** A withdrawal that is decided elsewhere, or no longer covered, drops out of the selection. */
export function useBatchSelection(pending: WithdrawalWithNet[]): BatchSelection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null)
  const selectable = pending.filter((withdrawal) => !exceedsAvailableNet(withdrawal))
  const selected = selectable.filter(({ id }) => selectedIds?.includes(id))
  const isAllSelected =
    selected.length > 0 && selected.length === Math.min(selectable.length, MAX_BATCH_SIZE)
  const selectItems = (items: WithdrawalWithNet[]): void =>
    setSelectedIds(items.map(({ id }) => id))

  return {
    isActive: selectedIds !== null && pending.length > 0,
    selected,
    isAllSelected,
    getItemState(withdrawal) {
      const isSelected = selected.includes(withdrawal)
      const isFull = selected.length >= MAX_BATCH_SIZE
      return { isSelected, isDisabled: exceedsAvailableNet(withdrawal) || (isFull && !isSelected) }
    },
    toggleItem: (withdrawal) =>
      selectItems(
        selected.includes(withdrawal)
          ? selected.filter((item) => item !== withdrawal)
          : [...selected, withdrawal],
      ),
    toggleAll: () => selectItems(isAllSelected ? [] : selectable.slice(0, MAX_BATCH_SIZE)),
    startSelecting: () => setSelectedIds([]),
    stopSelecting: () => setSelectedIds(null),
  }
}
