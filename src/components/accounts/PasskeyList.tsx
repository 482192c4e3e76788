import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { Passkey } from '../../../domain/accounts/passkeys';
import { usePlatform } from '../../context/platform';
import { usePasskeys } from '../../hooks/accounts/usePasskeys';
import { useLocale } from '../../hooks/useLocale';
import { askFirst } from '../../stores/overlays';
import { showAge, showTime } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { Button, IconButton, Loaded, Row, RowGroup, Section, Txt } from '../ui';

export function PasskeyList(): ReactNode {
  const { t } = useLocale();
  const supported = usePlatform().passkeys.supported();
  const { list, add, remove } = usePasskeys();

  const row = ({ id, label, createdAt, lastUsedAt }: Passkey): ReactNode => (
    <Row
      key={id}
      icon={KeyRound}
      label={label}
      detail={dotted(
        t('accounts.passkeys.added', { date: showTime(createdAt, 'date') }),
        lastUsedAt && t('accounts.passkeys.used', { when: showAge(lastUsedAt) }),
      )}
      trailing={
        <IconButton
          bare
          icon={Trash}
          label={t('accounts.passkeys.remove', { label })}
          onPress={() =>
            askFirst({
              title: t('accounts.passkeys.remove', { label }),
              text: t('accounts.passkeys.removeText'),
              action: t('common.remove'),
              destructive: true,
              onConfirm: () => remove.start(id),
            })
          }
        />
      }
    />
  );

  return (
    <Section title={t('accounts.passkeys.title')}>
      <Txt ink="soft">
        {t(supported ? 'accounts.passkeys.text' : 'accounts.passkeys.unsupported')}
      </Txt>
      <Loaded source={list} skeleton={[60]}>
        {passkeys => passkeys.length > 0 && <RowGroup>{passkeys.map(row)}</RowGroup>}
      </Loaded>
      {supported && (
        <Button
          look="outline"
          icon={Plus}
          label={t('accounts.passkeys.add')}
          busy={add.pending}
          onPress={add.start}
        />
      )}
    </Section>
  );
}
