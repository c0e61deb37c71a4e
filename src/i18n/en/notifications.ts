export const notifications = {
  title: 'Notifications',
  settings: 'Notification settings',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  emptyTitle: 'Nothing new',
  emptyHint: 'Unread messages and the events that concern you will appear here.',
  switchesTitle: 'Notify me about',
  clientDeliveryHint:
    'While the app is closed, notifications can be late. If you miss a payment, a demand or a document request, we remind you by e-mail or SMS between 09:00 and 21:00. The switches apply to these reminders too.',
  staffDeliveryHint: 'While the app is closed, notifications can be 15 minutes late or more.',
  titles: {
    message: 'New message',
    bot_job: 'Document ready',
    order: 'Payment to approve',
    document_request: 'Document request',
    demand: 'Regulator demand',
    report: 'Report filed',
  },
  settledOrderTitles: {
    approved: 'Payment approved',
    rejected: 'Payment rejected',
    expired: 'Payment expired',
    cancelled: 'Payment cancelled',
  },
  switches: {
    message: 'New messages',
    bot_job: 'Documents from the bot',
    order: 'Payments to approve',
    document_request: 'Document requests',
    demand: 'Regulator demands',
    report: 'Filed reports',
  },
  permission: {
    title: 'Notifications are off',
    hint: 'Allow them on this phone so that you do not miss a reply or a deadline.',
    actions: { undetermined: 'Allow notifications', denied: 'Open phone settings' },
  },
};
