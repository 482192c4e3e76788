export const escrow = {
  buy: 'Buy with escrow',
  place: 'Place order',
  toPay: 'To pay',
  holdHint: 'Ordering holds the bike for you at this price for 15 minutes. There is no fee.',
  view: 'View order',
  order: 'Escrow order',
  orders: 'Escrow orders',
  empty: 'No orders yet',
  emptyHint: 'The bikes that you buy and sell appear here.',
  buying: 'Buy',
  selling: 'Sale',
  chat: 'Chat',
  disputes: 'Disputes',
  tracking: 'Carrier and tracking number',
  account: 'What happened',
  sides: {
    buyer: 'Buyer',
    seller: 'Seller',
    staff: 'Hairpin staff',
    system: 'Automatic',
  },
  how: {
    title: 'How escrow works',
    pay: 'Hairpin holds the money',
    payHint: 'Either side can cancel before handover, for a full refund.',
    handOver: 'The seller hands over or ships',
    handOverHint: 'With no handover in 7 days, the buyer is refunded.',
    confirm: 'The buyer inspects and confirms',
    confirmHint: 'There are 7 days to dispute, and then the seller is paid.',
  },
  status: {
    awaiting_payment: 'Awaiting payment',
    paid: 'Paid',
    handed_over: 'Handed over',
    completed: 'Completed',
    disputed: 'In dispute',
    refunded: 'Refunded',
    cancelled: 'Cancelled',
  },
  next: {
    awaiting_payment: {
      buyer: 'The bike is held for you until {{when}}. Pay before then to reserve it.',
      seller: 'The buyer has until {{when}} to pay. Do not hand over yet.',
    },
    paid: {
      buyer:
        'Hairpin holds your money. Arrange the handover. If there is none by {{when}}, you are refunded in full.',
      seller:
        'Hairpin holds the money. Hand over by {{when}}, and mark it here before you let go of the keys.',
    },
    handed_over: {
      buyer:
        'Inspect the bike, then confirm. The seller is paid on {{when}} unless you open a dispute before then.',
      seller:
        'The buyer is inspecting. You are paid when they confirm, or on {{when}} at the latest.',
    },
    completed: {
      buyer: 'The money is released to the seller. Enjoy the ride.',
      seller: 'The money is released to your payout account.',
    },
    disputed: {
      buyer:
        'The money and all deadlines are frozen. Staff will read both sides, then refund you or pay the seller.',
      seller:
        'The money and all deadlines are frozen. Staff will read both sides, then pay you or refund the buyer.',
    },
    refunded: {
      buyer: 'The whole amount goes back the way that you paid.',
      seller: 'The whole amount goes back to the buyer.',
    },
    cancelled: {
      buyer: 'The order closed unpaid. Any payment that still arrives is returned.',
      seller: 'The buyer did not pay, so the order is closed.',
    },
    onlooker: 'You are viewing this as staff. Disputes are decided in the staff queue.',
  },
  do: {
    giveUp: 'Cancel order',
    cancel: 'Cancel and refund',
    ship: 'Mark shipped',
    handOver: 'Mark handed over',
    confirm: 'Confirm receipt',
    dispute: 'Open a dispute',
    respond: 'Give your side',
    refund: 'Refund buyer',
    release: 'Pay seller',
  },
  warn: {
    giveUp: 'The bike goes back on sale to everyone.',
    cancel:
      'The buyer gets everything back, and the bike goes on sale again. The other side sees your reason.',
    handOver: 'The buyer is told at once, and their 7 days to inspect begin now.',
    confirm:
      'The seller is paid at once, and it cannot be undone. Inspect the bike and finish the transfer first.',
    dispute: 'The money and all deadlines freeze until staff decide.',
    respond: 'You can do this once, so leave nothing out.',
    decide: 'This is final, and both sides see your reason.',
  },
  events: {
    order: 'Order placed',
    pay: 'Paid into escrow',
    giveUp: 'Order cancelled',
    expire: 'Not paid in time',
    payLate: 'Late payment returned',
    cancel: 'Cancelled for a full refund',
    lapse: 'Refunded: no handover in 7 days',
    ship: 'Bike shipped',
    handOver: 'Bike handed over',
    confirm: 'Receipt confirmed, money released',
    autoRelease: 'Money released after 7 days',
    dispute: 'Dispute opened',
    respond: 'Response given',
    release: 'Decided for the seller',
    refund: 'Decided for the buyer',
  },
  checklist: {
    title: 'Inspection checklist',
    numbers: 'Frame and engine numbers match the papers',
    papers: 'Registration certificate, licence, invoice and all keys are there',
    fines: 'No lien or unpaid fines; insurance and inspection are valid',
    frame: 'Frame, steering head and forks show no bends or welds',
    engine: 'It starts from cold, with no knocks, smoke or leaks',
    running: 'Brakes, tyres and lights are sound, and the mileage is as listed',
    transfer: 'It has been transferred into my name',
  },
};
