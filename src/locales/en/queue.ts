export const queue = {
  group: 'Staff',
  title: 'Staff queue',
  order: 'Oldest first',
  empty: 'Nothing is waiting',
  emptyHint: 'New items appear here as they come in.',
  own: 'You are a party to this, so a colleague has to decide it.',
};
