export type StaffError =
  | 'lastStaff'
  | 'notEligibleForStaff'
  | 'staffNotSuspendable'
  | 'editedMeanwhile'
  | 'alreadyListed'
  | 'catalogueFull'
  | 'brandInUse'
  | 'brandArchived';
