export const creatorsTexts = {
  title: 'Creator',
  search: 'Search name or handle',
  status: { active: 'Active', inactive: 'Inactive', left: 'Left' },
  diamondsOfMonth: 'Diamonds · {{month}}',
  noReportYet: 'No report yet',
  notInReport: 'Not in report',
  showMore: 'Show more',
  empty: {
    title: 'No creators yet',
    description: 'Import a report to add everyone in it, or invite new talent.',
  },
  noMatch: {
    title: 'No creator found',
    search:
      'No name or handle here contains “{{search}}”. Check the spelling, or try a shorter part.',
    status: 'Nobody has this status. Choose All to see everyone.',
  },
  profile: {
    joined: 'Joined {{date}}',
    availableNet: 'Available to withdraw',
    payoutAccount: 'Paid to {{bankLabel}}',
    overpaid:
      'Overpaid by {{amountIdr, rupiah}}. Withdrawals are blocked until later months make it up.',
    aliases: 'Also reported as {{handles}}',
    manage: 'Manage',
    addViolation: 'Add a violation',
    addViolationDescription: 'With or without a bonus cut',
  },
  history: {
    title: 'Monthly history',
    showEarlier: 'Show earlier months',
    performance: '{{diamonds, integer}} diamonds · {{hours}} h',
    emptyTitle: 'Not in a report yet',
    emptyDescription: 'Earnings appear here once you import a report that lists this creator.',
  },
  ugc: {
    title: 'UGC campaigns',
    offShort: 'UGC off',
    on: 'Can send submissions',
    off: "Can't send new submissions",
  },
  deactivate: {
    action: 'Mark inactive',
    hint: 'For a creator who has stopped going live',
    description:
      '{{displayName}} keeps all earnings and can still withdraw. You can undo this at any time.',
    changeUgc: 'Also turn off UGC campaigns',
    done: '{{displayName}} is now inactive.',
  },
  activate: {
    action: 'Mark active',
    hint: 'For a creator who is going live again',
    description: '{{displayName}} counts as an active creator again.',
    changeUgc: 'Also turn on UGC campaigns',
    done: '{{displayName}} is active again.',
  },
  inactiveUgc: {
    disable: {
      notice_one: '{{count, integer}} inactive creator can still join UGC campaigns.',
      notice_other: '{{count, integer}} inactive creators can still join UGC campaigns.',
      action: 'Turn off',
      title: 'Turn off UGC for all inactive creators?',
      description: "They can't send new submissions. Those already sent stay for you to review.",
      submit: 'Turn off for all',
      done_one: 'UGC is off for {{count, integer}} creator.',
      done_other: 'UGC is off for {{count, integer}} creators.',
    },
    enable: {
      notice_one: 'UGC is off for your inactive creator.',
      notice_other: 'UGC is off for all {{count, integer}} inactive creators.',
      action: 'Turn on',
      title: 'Turn on UGC for all inactive creators?',
      description: 'They can send submissions to your campaigns again.',
      submit: 'Turn on for all',
      done_one: 'UGC is on for {{count, integer}} creator.',
      done_other: 'UGC is on for {{count, integer}} creators.',
    },
  },
  errors: {
    creator_status_locked: 'This creator has left the agency. Only the platform can change that.',
  },
}
