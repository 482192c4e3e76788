import type { ReactNode } from 'react';
import { STATUTORY_TAX_ABOVE_CC } from '../../../domain/catalogue/cost';
import { yuan } from '../../../domain/core/figures';
import type { Calculator } from '../../hooks/catalogue/useCalculator';
import { useLocale } from '../../hooks/useLocale';
import {
  AmountField,
  Card,
  ChoiceField,
  Column,
  FactLines,
  FieldPair,
  Note,
  RowGroup,
  Section,
  SwitchRow,
  TextField,
} from '../ui';

const COMMON_TERMS = [12, 24, 36];

function LoanFields({ control, loan }: Calculator): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <AmountField
        control={control}
        name="downPayment"
        label={t('catalogue.calculator.downPayment')}
        placeholder="0"
      />
      <FieldPair>
        <TextField
          figures
          control={control}
          name="yearlyPercent"
          label={t('catalogue.calculator.yearlyRate')}
          unit="%"
          inputMode="decimal"
        />
        <TextField
          figures
          control={control}
          name="months"
          label={t('catalogue.calculator.months')}
          inputMode="numeric"
        />
      </FieldPair>
      <ChoiceField
        control={control}
        name="months"
        label={t('catalogue.calculator.commonTerms')}
        options={COMMON_TERMS.map(value => ({
          value,
          label: t('catalogue.calculator.years', { count: value / 12 }),
        }))}
      />
      {loan?.principal === 0 && (
        <Note tone="caution" text={t('catalogue.calculator.nothingToBorrow')} />
      )}
      {!!loan?.principal && (
        <Card>
          <FactLines
            facts={[
              { label: t('catalogue.calculator.borrowed'), value: yuan(loan.principal) },
              { label: t('catalogue.calculator.interest'), value: yuan(loan.interest) },
              {
                label: t('catalogue.calculator.repaid'),
                value: yuan(loan.principal + loan.interest),
              },
            ]}
          />
        </Card>
      )}
    </>
  );
}

export function CostFields({ calculator }: { calculator: Calculator }): ReactNode {
  const { t } = useLocale();
  const { control, applyStatute, financed, setFinanced } = calculator;
  return (
    <>
      <Column gap="md">
        <FieldPair>
          <AmountField
            control={control}
            name="price"
            label={t('catalogue.calculator.price')}
            placeholder={t('common.amountExample')}
          />
          <TextField
            figures
            control={control}
            name="displacement"
            label={t('catalogue.specs.displacement')}
            hint={t('catalogue.calculator.blankIfElectric')}
            unit="cc"
            inputMode="numeric"
          />
        </FieldPair>
        {applyStatute && (
          <Note
            tone="caution"
            text={t('catalogue.calculator.statute', { cc: STATUTORY_TAX_ABOVE_CC })}
            action={{ label: t('catalogue.calculator.applyStatute'), onPress: applyStatute }}
          />
        )}
        <FieldPair>
          <AmountField
            control={control}
            name="plateFee"
            label={t('catalogue.calculator.plateFee')}
            placeholder="0"
          />
          <AmountField
            control={control}
            name="insurance"
            label={t('catalogue.calculator.insurance')}
            placeholder="0"
          />
        </FieldPair>
      </Column>
      <Section title={t('catalogue.calculator.tax')}>
        <FieldPair>
          <TextField
            figures
            control={control}
            name="taxPercent"
            label={t('catalogue.calculator.taxRate')}
            unit="%"
            inputMode="decimal"
          />
          <TextField
            figures
            control={control}
            name="vatPercent"
            label={t('catalogue.calculator.vat')}
            unit="%"
            inputMode="decimal"
          />
          <TextField
            figures
            control={control}
            name="taxAboveCc"
            label={t('catalogue.calculator.taxAbove')}
            unit="cc"
            inputMode="numeric"
          />
        </FieldPair>
        <Note text={t('catalogue.calculator.formula')} />
      </Section>
      <Column gap="md">
        <RowGroup>
          <SwitchRow
            label={t('catalogue.calculator.withLoan')}
            on={financed}
            onChange={setFinanced}
          />
        </RowGroup>
        {financed && <LoanFields {...calculator} />}
      </Column>
    </>
  );
}
