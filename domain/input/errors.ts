export type InputError =
  | 'required'
  | 'amountVague'
  | 'amountIsRange'
  | 'amountNegative'
  | 'amountUnclear'
  | 'amountNotWhole'
  | 'boundsReversed'
  | 'percentUnclear'
  | 'mobileInvalid'
  | 'emailInvalid'
  | 'cityUnknown';
