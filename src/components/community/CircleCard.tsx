import type { ReactNode } from 'react';
import type { Circle } from '../../../domain/community/circle';
import { nameIn } from '../../../domain/core/language';
import { textIn } from '../../../domain/input/bilingual';
import { cityName } from '../../../domain/places/cities';
import { useMembership } from '../../hooks/community/useCircles';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { dotted } from '../../utils/text';
import { Button, Card, Column, Inline, Note, Txt } from '../ui';
import { CircleFace } from './CircleRow';

export function CircleCard({ circle }: { circle: Circle }): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const { joined, toggle } = useMembership(circle.id);
  const { kind, city, modelId, archived } = circle;
  const about = textIn(language, circle.about);
  return (
    <Card>
      <Inline gap="row">
        <CircleFace circle={circle} size={64} />
        <Column fill>
          <Txt kind="eyebrow" ink="accent">
            {dotted(t(`community.kinds.${kind}`), city && cityName(language, city))}
          </Txt>
          <Txt kind="subheading" role="heading">
            {nameIn(language, circle)}
          </Txt>
          <Txt kind="caption" ink="soft">
            {dotted(
              t('community.members.count', { count: circle.memberCount }),
              t('community.posts.count', { count: circle.postCount }),
            )}
          </Txt>
        </Column>
      </Inline>
      {archived ? (
        <Note tone="caution" text={t('errors.circleClosed')} />
      ) : (
        about !== '' && <Txt ink="soft">{about}</Txt>
      )}
      <Inline>
        {!!modelId && (
          <Button
            grow
            look="outline"
            label={t('community.seeModel')}
            onPress={() => go.push('Model', { modelId })}
          />
        )}
        {(joined || !archived) && (
          <Button
            grow
            look={joined ? 'outline' : 'tinted'}
            label={t(joined ? 'community.leave' : 'community.join')}
            onPress={toggle}
          />
        )}
      </Inline>
    </Card>
  );
}
