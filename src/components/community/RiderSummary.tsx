import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import type { Profile } from '../../../domain/accounts/profile';
import { kilometres } from '../../../domain/core/figures';
import { useBikes } from '../../hooks/accounts/useGarage';
import { useLocale } from '../../hooks/useLocale';
import { BikeRow } from '../accounts/BikeRow';
import { ProfileCard } from '../accounts/IdentityCard';
import { Column, Row, RowGroup, Section, ShowMore, Txt } from '../ui';

/** Who a rider is, how far they have ridden, and on what. */
export function RiderSummary({ rider }: { rider: Profile }): ReactNode {
  const { t } = useLocale();
  const bikes = useBikes(rider.id).data ?? [];
  return (
    <>
      <Column gap="sm">
        <ProfileCard profile={rider} />
        {rider.totalKm !== null && (
          <RowGroup>
            <Row
              icon={Route}
              label={t('community.rider.distance')}
              trailing={<Txt kind="price">{kilometres(rider.totalKm)}</Txt>}
            />
          </RowGroup>
        )}
      </Column>
      {bikes.length > 0 && (
        <Section title={t('community.rider.bikes')}>
          <ShowMore items={bikes} step={2}>
            {shown => (
              <Column gap="row">
                {shown.map(bike => (
                  <BikeRow key={bike.id} bike={bike} />
                ))}
              </Column>
            )}
          </ShowMore>
        </Section>
      )}
      <Txt kind="heading" role="heading">
        {t('community.tabs.posts')}
      </Txt>
    </>
  );
}
