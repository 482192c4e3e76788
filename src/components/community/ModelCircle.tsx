import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useAsRider } from '../../hooks/accounts/useSession';
import { useModelCircle, useStartModelCircle } from '../../hooks/community/useCircles';
import { useLocale } from '../../hooks/useLocale';
import { Button, Section } from '../ui';
import { CircleRow } from './CircleRow';

export function ModelCircle({ modelId }: { modelId: string }): ReactNode {
  const { t } = useLocale();
  const asRider = useAsRider();
  const circle = useModelCircle(modelId).data;
  const { start, pending } = useStartModelCircle();
  if (circle === undefined || circle?.archived) return null;
  return (
    <Section eyebrow={t('community.title')} title={t('community.ofModel')}>
      {circle ? (
        <CircleRow circle={circle} />
      ) : (
        <Button
          look="outline"
          icon={UsersRound}
          label={t('community.openForModel')}
          busy={pending}
          onPress={() => asRider(() => start(modelId))}
        />
      )}
    </Section>
  );
}
