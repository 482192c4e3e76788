import { z } from 'zod';
import { amountField, measureField, orBlank } from '../input/fields';

export const COST_DEFAULTS = {
  taxPercent: 10,
  vatPercent: 13,
  taxAboveCc: 250,
  plateFee: 500,
  insurance: 300,
};

/** The Vehicle Purchase Tax Law taxes motorcycles above this displacement. */
export const STATUTORY_TAX_ABOVE_CC = 150;

const MAX_PRICE = 10_000_000;
const MAX_CC = 10_000;

const percent = measureField(100, '%');

export const costSchema = z.object({
  price: amountField(1, MAX_PRICE),
  displacement: orBlank(amountField(0, MAX_CC)),
  taxPercent: percent,
  vatPercent: percent,
  taxAboveCc: amountField(0, MAX_CC),
  plateFee: orBlank(amountField(0, MAX_PRICE)),
  insurance: orBlank(amountField(0, MAX_PRICE)),
});
export type CostTerms = z.output<typeof costSchema>;

export const loanTermsSchema = z.object({
  downPayment: orBlank(amountField(0, MAX_PRICE)),
  yearlyPercent: percent,
  months: amountField(1, 120),
});
export type LoanTerms = z.output<typeof loanTermsSchema>;

export interface OnRoadCost {
  tax: number;
  total: number;
}

/** Purchase tax is charged on the price without VAT. */
export function onRoadCost(terms: CostTerms): OnRoadCost {
  const taxed = (terms.displacement ?? 0) > terms.taxAboveCc;
  const tax = taxed ? Math.round((terms.price * terms.taxPercent) / (100 + terms.vatPercent)) : 0;
  return { tax, total: terms.price + tax + (terms.plateFee ?? 0) + (terms.insurance ?? 0) };
}

export function typicalOnRoad(price: number, displacement: number | null): number {
  return onRoadCost({ ...COST_DEFAULTS, price, displacement }).total;
}

/** Whether the statute taxes an engine that the chosen threshold lets off. */
export function statuteWouldTax({ displacement, taxAboveCc }: CostTerms): boolean {
  return (
    displacement !== null && displacement > STATUTORY_TAX_ABOVE_CC && displacement <= taxAboveCc
  );
}

export interface LoanCost {
  principal: number;
  monthly: number;
  interest: number;
}

/** Equal monthly payments on what the down payment leaves of the on-road total. */
export function loanCost(
  total: number,
  { downPayment, yearlyPercent, months }: LoanTerms,
): LoanCost {
  const principal = Math.max(0, total - (downPayment ?? 0));
  const rate = yearlyPercent / 100 / 12;
  // 1 − (1 + r)^−n, in the form that stays exact for tiny rates.
  const discount = -Math.expm1(-months * Math.log1p(rate));
  const monthly = rate === 0 ? principal / months : (principal * rate) / discount;
  return {
    principal,
    monthly: Math.round(monthly),
    interest: Math.max(0, Math.round(monthly * months - principal)),
  };
}
