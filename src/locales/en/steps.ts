export const steps = {
  timeline: 'Timeline',
  reason: 'Reason',
  photosPrivate: 'Only those involved and Hairpin staff see these.',
  timeUp: 'Time is up',
  left: {
    days: '{{count}} days left',
    days_one: '{{count}} day left',
    hours: '{{count}} h left',
    minutes: '{{count}} min left',
  },
};

export const stepsErrors = {
  movedOn: 'This has changed since you opened it. Look again before you act.',
};
