import type { ReactNode } from 'react';
import { brandRanges } from '../../../domain/catalogue/catalogue';
import type { Bounds } from '../../../domain/core/figures';
import { nameIn } from '../../../domain/core/language';
import {
  LISTING_MEASURES,
  type ListingFilters,
  type ListingMeasure,
} from '../../../domain/market/browsing';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useLocale } from '../../hooks/useLocale';
import { MEASURE_TEXT } from '../../utils/listingText';
import { BoundsFilter, CityChip, OptionsFilter, Rail } from '../ui';

const PRESETS: Record<ListingMeasure, Bounds[]> = {
  price: [
    { max: 10_000 },
    { min: 10_000, max: 20_000 },
    { min: 20_000, max: 30_000 },
    { min: 30_000, max: 50_000 },
    { min: 50_000 },
  ],
  year: [1, 3, 5, 8].map(age => ({ min: new Date().getFullYear() - age })),
  km: [{ max: 3000 }, { max: 10_000 }, { max: 20_000 }, { max: 50_000 }],
};

export interface ListingChipsProps {
  filters: ListingFilters;
  onChange: (change: ListingFilters) => void;
}

export function ListingChips({ filters, onChange }: ListingChipsProps): ReactNode {
  const { t, language } = useLocale();
  const catalogue = useCatalogue().data;
  const brands = catalogue ? brandRanges(catalogue, 'all', language) : [];
  return (
    <Rail>
      <CityChip
        value={filters.city}
        onChange={city => onChange({ city })}
        onClear={() => onChange({ city: undefined })}
      />
      <OptionsFilter
        title={t('market.brand')}
        options={brands.map(brand => ({ value: brand.id, label: nameIn(language, brand) }))}
        values={filters.brandId ? [filters.brandId] : []}
        onChange={chosen => onChange({ brandId: chosen.at(-1) })}
      />
      {LISTING_MEASURES.map(measure => (
        <BoundsFilter
          key={measure}
          title={t(`market.measures.${measure}`)}
          presets={PRESETS[measure]}
          show={MEASURE_TEXT[measure]}
          value={filters[measure]}
          onChange={bounds => onChange({ [measure]: bounds })}
        />
      ))}
    </Rail>
  );
}
