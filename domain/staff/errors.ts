export type StaffError =
  | 'lastStaff'
  | 'notEligibleForStaff'
  | 'staffNotSuspendable'
  | 'editedMeanwhile'
  | 'alreadyListed'
  | 'catalogueFull'
  | 'answerNotAnOption'
  | 'gpxUnreadable'
  | 'brandInUse'
  | 'brandArchived';
