import type { AccountsError } from '../accounts/errors';
import type { CatalogueError } from '../catalogue/errors';
import type { CommunityError } from '../community/errors';
import type { InputError } from '../input/errors';
import type { MarketError } from '../market/errors';
import type { MediaError } from '../media/errors';
import type { StaffError } from '../staff/errors';
import type { RidesError } from '../rides/errors';
import type { PaymentsError } from '../payments/errors';
import type { ShopError } from '../shop/errors';
import type { MerchantsError } from '../merchants/errors';

type CoreError =
  | 'offline'
  | 'unexpected'
  | 'invalidInput'
  | 'notFound'
  | 'notAllowed'
  | 'tooManyRequests'
  | 'movedOn'
  | 'busy';

/** Every reason for which Hairpin says no. Each has a sentence under `errors` in both languages. */
export type ErrorCode =
  | CoreError
  | InputError
  | AccountsError
  | CatalogueError
  | CommunityError
  | MediaError
  | MarketError
  | MerchantsError
  | PaymentsError
  | RidesError
  | ShopError
  | StaffError;

export type ErrorValues = Record<string, string | number>;

/** A refusal as it crosses the wire. */
export interface RefusalBody {
  code: ErrorCode;
  values?: ErrorValues;
}

/** An expected failure, with a code that the app turns into a sentence. */
export class Refusal extends Error implements RefusalBody {
  readonly code: ErrorCode;
  readonly values: ErrorValues;

  constructor(code: ErrorCode, values: ErrorValues = {}, options?: ErrorOptions) {
    super(code, options);
    this.name = 'Refusal';
    this.code = code;
    this.values = values;
  }
}

export function isRefusal(error: unknown, code: ErrorCode): boolean {
  return error instanceof Refusal && error.code === code;
}
