export const notificationsTexts = {
  detailTitle: 'Notification',
  filter: 'Show',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  kinds: {
    withdrawal: 'Withdrawals',
    report: 'Reports',
    promotion: 'Promotions',
    platform: 'News and updates',
  },
  empty: {
    all: 'No notifications yet',
    unread: "You're all caught up",
    description: 'Withdrawal requests, report reminders, promotion decisions and news arrive here.',
  },
  push: {
    invitationTitle: 'Know when a creator is waiting',
    invitationDescription:
      'Get an alert for withdrawal requests and reports, even when Sanggar is closed.',
    notNow: 'Not now',
    turnOn: 'Turn on',
    openSettings: 'Open phone settings',
    on: 'Push notifications are on',
    off: 'Push notifications are off',
    descriptions: {
      granted: "Manage them in your phone's settings.",
      requestable: 'Turn them on to hear about withdrawals while Sanggar is closed.',
      blocked:
        "Everything still arrives in your inbox. For alerts, allow them in your phone's settings.",
    },
  },
  errors: {},
}
