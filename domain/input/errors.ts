export type InputError =
  | 'required'
  | 'amountVague'
  | 'amountIsRange'
  | 'amountNegative'
  | 'amountUnclear'
  | 'amountNotWhole'
  | 'boundsReversed'
  | 'figureUnclear'
  | 'mobileInvalid'
  | 'emailInvalid'
  | 'cityUnknown';
