import type { ReactNode } from 'react';
import {
  FINDER_MEASURES,
  type FinderFilters,
  type FinderMeasure,
} from '../../../domain/catalogue/finder';
import { BODY_STYLES, POWERTRAINS, TRANSMISSIONS } from '../../../domain/catalogue/model';
import { yuan, type Bounds } from '../../../domain/core/figures';
import { useLocale } from '../../hooks/useLocale';
import { figureText } from '../../utils/specText';
import { BoundsFilter, Chip, OptionsFilter, Rail } from '../ui';

const PRESETS: Record<FinderMeasure, Bounds[]> = {
  onRoad: [
    { max: 10_000 },
    { max: 20_000 },
    { max: 30_000 },
    { max: 50_000 },
    { min: 50_000, max: 100_000 },
    { min: 100_000 },
  ],
  seatMm: [{ max: 750 }, { max: 780 }, { max: 800 }, { max: 830 }],
  displacement: [
    { max: 150 },
    { min: 151, max: 250 },
    { min: 251, max: 500 },
    { min: 501, max: 800 },
    { min: 801 },
  ],
  rangeKm: [{ min: 60 }, { min: 100 }, { min: 150 }],
  weightKg: [{ max: 130 }, { max: 160 }, { max: 190 }, { max: 220 }],
};

export interface FinderChipsProps {
  filters: FinderFilters;
  count: number;
  onChange: (change: FinderFilters) => void;
}

export function FinderChips({ filters, count, onChange }: FinderChipsProps): ReactNode {
  const { t } = useLocale();
  const doneLabel = t('catalogue.finder.show', { count });
  return (
    <>
      <Rail>
        {FINDER_MEASURES.map(measure => (
          <BoundsFilter
            key={measure}
            title={t(`catalogue.specs.${measure}`)}
            doneLabel={doneLabel}
            presets={PRESETS[measure]}
            show={value => (measure === 'onRoad' ? yuan(value) : figureText(measure, value))}
            value={filters[measure]}
            onChange={bounds => onChange({ [measure]: bounds })}
          />
        ))}
      </Rail>
      <Rail>
        <OptionsFilter
          title={t('catalogue.specs.style')}
          doneLabel={doneLabel}
          options={BODY_STYLES.map(value => ({ value, label: t(`catalogue.styles.${value}`) }))}
          values={filters.styles}
          onChange={styles => onChange({ styles })}
        />
        <OptionsFilter
          title={t('catalogue.specs.powertrain')}
          doneLabel={doneLabel}
          options={POWERTRAINS.map(value => ({
            value,
            label: t(`catalogue.powertrains.${value}`),
          }))}
          values={filters.powertrains}
          onChange={powertrains => onChange({ powertrains })}
        />
        <OptionsFilter
          title={t('catalogue.specs.transmission')}
          doneLabel={doneLabel}
          options={TRANSMISSIONS.map(value => ({
            value,
            label: t(`catalogue.transmissions.${value}`),
          }))}
          values={filters.transmissions}
          onChange={transmissions => onChange({ transmissions })}
        />
        <Chip
          role="checkbox"
          label={t('catalogue.specs.abs')}
          active={filters.absOnly}
          onPress={() => onChange({ absOnly: !filters.absOnly })}
        />
      </Rail>
    </>
  );
}
