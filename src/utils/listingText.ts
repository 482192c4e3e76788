import { kilometres, yuan } from '../../domain/core/figures';
import type { Language } from '../../domain/core/language';
import { DAY } from '../../domain/core/time';
import type { ListingMeasure } from '../../domain/market/browsing';
import type { Listing } from '../../domain/market/listing';
import { cityName } from '../../domain/places/cities';
import { showAge, showTime } from './dates';
import { dotted } from './text';

export const MEASURE_TEXT: Record<ListingMeasure, (value: number) => string> = {
  price: yuan,
  year: year => year.toFixed(0),
  km: kilometres,
};

/** A row has no room for a year, which a date in the last half year does not need. */
function briefAge(ms: number): string {
  const days = (Date.now() - ms) / DAY;
  return days >= 7 && days < 180 ? showTime(ms, 'day') : showAge(ms);
}

export function listingLines(language: Language, listing: Listing): [string, string] {
  return [
    dotted(listing.year, kilometres(listing.km)),
    dotted(cityName(language, listing.city), briefAge(listing.listedAt ?? listing.createdAt)),
  ];
}
