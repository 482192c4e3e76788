import type { ReactNode } from 'react';
import type { BrandCard } from '../../../domain/catalogue/published';
import { nameIn } from '../../../domain/core/language';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Row, RowGroup } from '../ui';
import { BrandMark } from './BrandMark';

export function BrandRow({ brand, detail }: { brand: BrandCard; detail: string }): ReactNode {
  const { language } = useLocale();
  const go = useGo();
  return (
    <RowGroup>
      <Row
        leading={<BrandMark brand={brand} />}
        label={nameIn(language, brand)}
        detail={detail}
        onPress={() => go.navigate('Brand', { brandId: brand.id })}
      />
    </RowGroup>
  );
}
