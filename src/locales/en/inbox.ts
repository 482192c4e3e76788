export const inbox = {
  title: 'Notifications',
  unread: 'Unread',
  empty: 'No notifications yet',
  permission: 'Notification permission',
  mutedHint:
    'A kind that is off raises no alert and sends no mail or SMS. It still shows in your list.',
  kinds: {
    account: 'Account and security',
    trades: 'Listings and escrow',
    gear: 'Gear orders',
    bookings: 'Enquiries and bookings',
    watching: 'Price cuts and matches',
    comments: 'Comments on my posts',
    groupRides: 'Group rides',
    messages: 'Chat messages',
  },
};
