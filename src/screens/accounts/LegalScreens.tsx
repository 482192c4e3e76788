import type { ReactNode } from 'react';
import { TERMS_VERSION } from '../../../domain/accounts/profile';
import { startOfDay } from '../../../domain/core/time';
import { Column, Screen, Txt } from '../../components/ui';
import { useLocale } from '../../hooks/useLocale';
import { showTime } from '../../utils/dates';

function LegalText({ name }: { name: 'terms' | 'privacy' }): ReactNode {
  const { t } = useLocale();
  const clauses = Object.values<{ heading: string; text: string }>(
    t(`legal.${name}.clauses`, { returnObjects: true }),
  );
  return (
    <Screen
      title={t(`legal.${name}.title`)}
      subtitle={t('legal.effective', { date: showTime(startOfDay(TERMS_VERSION), 'date') })}
    >
      {clauses.map(({ heading, text }) => (
        <Column key={heading} gap="xs">
          <Txt kind="name" role="heading">
            {heading}
          </Txt>
          <Txt kind="prose" ink="soft">
            {text}
          </Txt>
        </Column>
      ))}
    </Screen>
  );
}

export function TermsScreen(): ReactNode {
  return <LegalText name="terms" />;
}

export function PrivacyScreen(): ReactNode {
  return <LegalText name="privacy" />;
}
