import type { ReactNode } from 'react';
import { z } from 'zod';
import { useFields } from '../../hooks/forms/useFields';
import { useLocale } from '../../hooks/useLocale';
import { Card, CheckField, Section } from '../ui';

const CHECKS = ['numbers', 'papers', 'fines', 'frame', 'engine', 'running', 'transfer'] as const;
const ticksSchema = z.record(z.string(), z.boolean());
const UNTICKED = Object.fromEntries(CHECKS.map(check => [check, false]));

/** The buyer's own notes: its ticks stay on the phone. */
export function Checklist(): ReactNode {
  const { t } = useLocale();
  const { fields } = useFields({
    schema: ticksSchema,
    initial: UNTICKED,
    draft: { part: 'checklist' },
  });
  return (
    <Section title={t('escrow.checklist.title')}>
      <Card gap="sm">
        {CHECKS.map(check => (
          <CheckField
            key={check}
            control={fields.control}
            name={check}
            label={t(`escrow.checklist.${check}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
