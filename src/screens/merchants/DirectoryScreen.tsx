import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import type { MerchantKind } from '../../../domain/merchants/merchant';
import { BrandChip, VicinityChips } from '../../components/merchants/Chips';
import { DirectoryMap } from '../../components/merchants/DirectoryMap';
import { MerchantRow } from '../../components/merchants/MerchantRow';
import { MERCHANT_ICONS } from '../../components/merchants/views';
import { LocationNote } from '../../components/places/LocationNote';
import { Chip, PagedList, Rail, Screen } from '../../components/ui';
import { useDirectory, useVicinity } from '../../hooks/merchants/useDirectory';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { DirectoryFilters } from '../../services/merchants/directory';

/** The one directory, as the screen of a kind. */
export function directoryScreen(kind: MerchantKind): () => ReactNode {
  return function DirectoryScreen() {
    const { t } = useLocale();
    const go = useGo();
    const vicinity = useVicinity();
    const { where, city } = vicinity;
    const [filters, setFilters] = useState<DirectoryFilters>({ kind });
    const merchants = useDirectory(vicinity, filters);
    return (
      <Screen
        fixed
        title={t(`merchants.directories.${kind}`)}
        subtitle={
          city === null
            ? t(where.position ? 'merchants.nearestFirst' : 'places.locating')
            : undefined
        }
        toolbar={
          <Rail>
            <VicinityChips vicinity={vicinity} />
            {kind === 'dealer' && (
              <BrandChip
                value={filters.brandId}
                onChange={brandId => setFilters({ kind, brandId })}
              />
            )}
            {kind === 'repair' && (
              <Chip
                role="checkbox"
                icon={Truck}
                label={t('merchants.towing')}
                active={filters.towing}
                onPress={() => setFilters({ kind, towing: !filters.towing })}
              />
            )}
          </Rail>
        }
      >
        <PagedList
          source={merchants}
          skeleton={[220, 124, 124]}
          header={
            <>
              <LocationNote where={where} />
              <DirectoryMap key={city} merchants={merchants.data ?? []} vicinity={vicinity} />
            </>
          }
          empty={{
            icon: MERCHANT_ICONS[kind],
            title: t(`merchants.none.${kind}`),
            text: t('merchants.noneHint'),
            action:
              filters.brandId || filters.towing
                ? { label: t('common.clearFilters'), onPress: () => setFilters({ kind }) }
                : {
                    label: t('business.apply.title'),
                    look: 'outline',
                    onPress: () => go.navigate('MerchantApplication'),
                  },
          }}
          renderItem={(merchant, index) => (
            <MerchantRow merchant={merchant} mark={index + 1} me={where.position} />
          )}
        />
      </Screen>
    );
  };
}
