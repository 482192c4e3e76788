export const chat = {
  title: 'Messages',
  message: 'Message',
  send: 'Send',
  sending: 'Sending…',
  notSent: 'Not sent',
  earlier: 'Earlier messages',
  blank: 'No messages yet',
  blankHint: 'Say hello.',
  tradeHint:
    'Ask about condition, papers and a viewing. Keep the talk and the money inside Hairpin.',
  empty: 'No conversations yet',
  emptyHint: 'Your chats with other riders appear here.',
  partnerLeft: 'This rider has deleted their account.',
  cautions: {
    deposit: 'Careful: never pay a deposit directly. Only money paid through escrow is protected.',
    weChat:
      'Careful: scams often start with a move to WeChat. Money paid outside Hairpin cannot be recovered.',
  },
};
