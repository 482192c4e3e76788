import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import {
  COST_DEFAULTS,
  costSchema,
  loanCost,
  loanTermsSchema,
  onRoadCost,
  STATUTORY_TAX_ABOVE_CC,
  statuteWouldTax,
  type CostTerms,
  type LoanCost,
  type OnRoadCost,
} from '../../../domain/catalogue/cost';
import { useFields } from '../forms/useFields';
import type { ModelOutline } from './useModel';

const calculatorSchema = costSchema.extend({ ...loanTermsSchema.shape, financed: z.boolean() });

export interface Calculator {
  control: Control<z.input<typeof calculatorSchema>, unknown, z.output<typeof calculatorSchema>>;
  /** Null until every field that it needs can be read. */
  cost: (CostTerms & OnRoadCost) | null;
  loan: LoanCost | null;
  financed: boolean;
  setFinanced: (financed: boolean) => void;
  /** Present when the statute would tax this engine and the chosen threshold does not. */
  applyStatute?: () => void;
}

export function useCalculator(model: ModelOutline | undefined): Calculator {
  const { fields } = useFields({
    schema: calculatorSchema,
    initial: {
      ...COST_DEFAULTS,
      price: model?.suggestedPrice ?? '',
      displacement: model?.specs.displacement ?? '',
      financed: false,
      downPayment: '',
      yearlyPercent: 4.8,
      months: 24,
    },
  });
  const typed = useWatch({ control: fields.control });
  const terms = costSchema.safeParse(typed).data;
  const loanTerms = loanTermsSchema.safeParse(typed).data;
  const cost = terms ? { ...terms, ...onRoadCost(terms) } : null;

  return {
    control: fields.control,
    cost,
    loan: typed.financed && cost && loanTerms ? loanCost(cost.total, loanTerms) : null,
    financed: typed.financed === true,
    setFinanced: financed => fields.setValue('financed', financed),
    applyStatute:
      terms && statuteWouldTax(terms)
        ? () => fields.setValue('taxAboveCc', STATUTORY_TAX_ABOVE_CC)
        : undefined,
  };
}
