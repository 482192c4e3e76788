import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';
import { useMemo, useState, type ReactNode } from 'react';
import { groupDigits, kilometres } from '../../../domain/core/figures';
import { nameIn } from '../../../domain/core/language';
import { textIn } from '../../../domain/input/bilingual';
import { cityName } from '../../../domain/places/cities';
import { decodeLine } from '../../../domain/places/lines';
import {
  CHECK_IN_METRES,
  type Checkpoint,
  type RidingRoute,
  type Stamps,
} from '../../../domain/rides/route';
import type { Whereabouts } from '../../hooks/places/useWhereAmI';
import { useLandmarks, useStamps } from '../../hooks/rides/useRidingRoutes';
import { useLocale } from '../../hooks/useLocale';
import { LocationNote } from '../places/LocationNote';
import { PlaceMap, type MapPin } from '../places/PlaceMap';
import { Column, FactCards, Loaded, Meter, Note, Section, Txt } from '../ui';
import { LandmarkCard } from './LandmarkCard';

function Progress({
  landmarks,
  stamps,
}: {
  landmarks: readonly Checkpoint[];
  stamps: Stamps;
}): ReactNode {
  const { t } = useLocale();
  const done = landmarks.filter(({ id }) => stamps[id]).length;
  return (
    <Column gap="sm">
      <Txt kind="label">{t('rides.routes.progress', { done, total: landmarks.length })}</Txt>
      <Meter tone="good" share={done / landmarks.length} />
      <Txt kind="caption" ink="soft">
        {t('rides.checkIn.rule', { metres: CHECK_IN_METRES })}
      </Txt>
    </Column>
  );
}

export function RouteGuide({
  route,
  where,
}: {
  route: RidingRoute;
  where: Whereabouts;
}): ReactNode {
  const { t, language } = useLocale();
  const source = useLandmarks(route);
  const stamps = useStamps();
  const [selectedId, setSelectedId] = useState<string>();
  const lines = useMemo(() => [decodeLine(route.polyline)], [route.polyline]);
  const description = textIn(language, { zh: route.description, en: route.descriptionEn });
  const pins = source.data?.map((landmark, index): MapPin => ({
    ...landmark,
    label: nameIn(language, landmark),
    mark: String(index + 1),
    tone: stamps[landmark.id] ? 'good' : 'caution',
  }));

  return (
    <>
      <PlaceMap
        label={t('rides.routes.map')}
        height={280}
        lines={lines}
        pins={pins}
        me={where.position}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      <Column gap="xs">
        <Txt kind="eyebrow" ink="accent">
          {cityName(language, route.city)}
        </Txt>
        <Txt kind="title" role="heading">
          {nameIn(language, route)}
        </Txt>
        {description !== '' && <Txt ink="soft">{description}</Txt>}
      </Column>
      {route.archived && <Note tone="caution" text={t('rides.routes.archived')} />}
      <FactCards
        facts={[
          { icon: Route, label: t('rides.routes.length'), value: kilometres(route.lengthKm, 1) },
          { icon: Flag, label: t('rides.routes.checkIns'), value: groupDigits(route.checkInCount) },
        ]}
      />
      <Loaded source={source} skeleton={[72, 72, 72]}>
        {landmarks =>
          landmarks.length > 0 && (
            <Section title={t('rides.routes.landmarks')}>
              <Progress landmarks={landmarks} stamps={stamps} />
              <LocationNote where={where} />
              <Column role="list" gap="sm">
                {landmarks.map((landmark, index) => (
                  <LandmarkCard
                    key={landmark.id}
                    landmark={landmark}
                    number={index + 1}
                    stamp={stamps[landmark.id]}
                    position={where.position}
                    selected={landmark.id === selectedId}
                  />
                ))}
              </Column>
            </Section>
          )
        }
      </Loaded>
    </>
  );
}
