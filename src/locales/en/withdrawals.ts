export const withdrawalsTexts = {
  approve: 'Approve',
  approveFor: 'Approve {{amountIdr, rupiah}} for {{displayName}}',
  reject: 'Reject',
  rejectFor: 'Reject {{amountIdr, rupiah}} for {{displayName}}',
  bonusOf: 'Bonus · {{month, month}}',
  platformAccount: 'the account the platform holds',
  pendingShortfall: 'You need {{shortfallIdr, rupiah}} more to approve all of these.',
  status: {
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Rejected',
    paid: 'Paid',
    failed: 'Failed',
  },
  net: {
    available: 'Available {{availableNetIdr, rupiah}}',
    none: 'The creator has nothing to withdraw',
    exceeded: 'More than the {{availableNetIdr, rupiah}} available',
    overpaid: 'Overpaid by {{overpaidIdr, rupiah}}. Later months make up for it.',
  },
  empty: {
    pending: {
      title: 'No requests waiting',
      description:
        "Creators ask for a withdrawal in their own app. You'll be notified when one does.",
    },
    approved: {
      title: 'Nothing approved yet',
      description:
        'Requests you approve and bonuses you pay appear here, with the result of each transfer.',
    },
    rejected: {
      title: 'Nothing rejected',
      description: 'Requests you reject appear here, with your reason.',
    },
  },
  approval: {
    title: 'Approve withdrawal',
    done: 'Approved {{amountIdr, rupiah}} for {{displayName}}.',
  },
  rejection: {
    title: 'Reject withdrawal',
    description: '{{displayName}} asked for {{amountIdr, rupiah}} and will see your reason.',
    reasons: {
      amount: 'More than is available',
      account: 'Wrong bank account',
      duplicate: 'Sent twice',
    },
    done: 'Rejected the request from {{displayName}}.',
  },
  batch: {
    select: 'Select',
    selectAll: 'Select all',
    hint: 'Tap the requests to approve',
    limit: 'You can approve {{maxCount}} at a time.',
    title_one: 'Approve 1 withdrawal',
    title_other: 'Approve {{count}} withdrawals',
    resultTitle: '{{approvedCount}} of {{totalCount}} approved',
    debited: '{{debitedIdr, rupiah}} was taken from your balance.',
  },
  detail: {
    title: 'Withdrawal',
    amount: 'Amount',
    destination: 'To {{bankLabel}}',
    availableNet: 'Available now',
    thisRequest: 'This request',
    remaining: 'Left after approval',
  },
  steps: {
    requested: 'Requested',
    awaitingDecision: 'Waiting for your decision',
    rejected: 'Rejected',
    approved: 'Approved',
    awaitingTransfer: 'The platform is transferring it',
    paid: 'Paid to the bank account',
    failed: 'Failed, back in your balance',
  },
  history: {
    showAll: 'Show all',
    all: { title: 'Withdrawals', empty: 'No withdrawals yet.' },
    others: { title: 'Other withdrawals', empty: "This is the creator's first withdrawal." },
  },
  bonuses: {
    title: 'Pay bonuses',
    toPay: 'To pay',
    recipients_one: '{{month, month}} · 1 creator',
    recipients_other: '{{month, month}} · {{count, integer}} creators',
    earned: 'Bonuses earned',
    deductions: 'Deductions',
    settled: 'Already paid or requested',
    explanation:
      'Each bonus goes to the account the platform holds. Anything a creator has already received or requested is left out.',
    creators: 'Creators with a bonus',
    level: 'Level {{level}}',
    partOf: 'of {{bonusIdr, rupiah}}',
    balanceAfter: 'Balance after',
    pay: 'Pay {{totalIdr, rupiah}}',
    done_one: 'Sending {{totalIdr, rupiah}} to 1 creator.',
    done_other: 'Sending {{totalIdr, rupiah}} to {{count, integer}} creators.',
    openRecap: 'Open recap',
    unpayable: {
      provisional: {
        title: 'This month is provisional',
        description: 'Import the full report for {{month, month}} to pay its bonuses.',
      },
      paid_externally: {
        title: 'Already paid outside Sanggar',
        description: '{{month, month}} is marked as paid, so nothing is sent from your balance.',
      },
      no_bonus: {
        title: 'No bonuses this month',
        description: 'No creator earned a bonus in {{month, month}}.',
      },
    },
  },
  errors: {
    exceeds_available_net: 'More than the {{availableNetIdr, rupiah}} available.',
    withdrawal_rejected: 'This withdrawal was already rejected.',
    withdrawal_approved: 'This withdrawal was already approved.',
    month_not_withdrawable: '{{month, month}} is provisional or was paid outside Sanggar.',
    no_bonus_to_pay: 'Nothing is left to pay for {{month, month}}.',
    bonus_total_changed:
      'The total is now {{totalIdr, rupiah}}, so nothing was paid. Check it and try again.',
  },
}
