import { useLinkTo } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useLocale } from '../../hooks/useLocale';
import type { LoggedAction } from '../../services/staff/people';
import { showTime } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { Avatar } from '../accounts/Avatar';
import { Card, Column, IconButton, Inline, Txt } from '../ui';

export function AuditCard({ entry }: { entry: LoggedAction }): ReactNode {
  const { t, language } = useLocale();
  const linkTo = useLinkTo();
  const { actor, rider, subject, reason } = entry;
  const about = dotted(
    typeof subject === 'string' ? subject : subject[language] || subject.zh,
    rider?.displayName,
  );
  const link = entry.link ?? (rider && `/staff/people/${rider.id}`);
  return (
    <Card role="article" gap="sm">
      <Inline>
        <Avatar rider={actor} />
        <Column fill>
          <Txt kind="label">{t(entry.action as ParseKeys)}</Txt>
          <Txt kind="caption" ink="soft">
            {dotted(
              actor?.displayName ?? t('staff.log.nobody'),
              showTime(entry.createdAt, 'moment'),
            )}
          </Txt>
        </Column>
        {!!link && (
          <IconButton
            bare
            icon={ChevronRight}
            label={t('staff.log.open')}
            onPress={() => linkTo(link)}
          />
        )}
      </Inline>
      {about !== '' && <Txt>{about}</Txt>}
      {!!reason && <Txt ink="soft">{t('staff.log.reason', { reason })}</Txt>}
    </Card>
  );
}
