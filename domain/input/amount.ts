import type { InputError } from './errors';

const HAN_DIGITS = '零一二三四五六七八九';
const SMALL_UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };
const WAN = 10_000;
const DECIMAL = /^\d+(\.\d+)?$/;

/** Drops currency and distance marks, and spells digits in ASCII and multipliers in Chinese. */
function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/^(¥|rmb|cny|人民币)\s*/, '')
    .replace(/\s*(元整?|块钱?|rmb|cny|yuan|km|公里|千米)$/, '')
    .replace(/〇/g, '零')
    .replace(/两/g, '二')
    .replace(/点/g, '.')
    .replace(/\s*[w万]\s*/g, '万')
    .replace(/\s*[k千]\s*/g, '千');
}

/** Reads `3千5百`, `3千5` (3,500) or `3千05` (3,005), where the unit to its left was `above`. */
function readUnits(text: string, above: number): number | null {
  let total = 0;
  let unit = above;
  let rest = text.replace(/^(0?)十/, '$11十');
  for (let part; (part = /^0?([1-9])([十百千])/.exec(rest)); rest = rest.slice(part[0].length)) {
    const next = SMALL_UNITS[part[2] ?? ''] ?? unit;
    if (next >= unit) return null;
    unit = next;
    total += Number(part[1]) * unit;
  }
  if (rest === '') return total;
  if (!/^\d+$/.test(rest) || Number(rest) >= unit) return null;
  if (rest.length === 1) return total + (Number(rest) * unit) / 10;
  // 2万38 is said for 23,800 and written for 20,038, so only an unmistakable tail is read.
  const unmistakable = rest.startsWith('0') || 10 ** rest.length === unit;
  return unmistakable ? total + Number(rest) : null;
}

function readBelowWan(text: string): number | null {
  if (DECIMAL.test(text)) return Number(text);
  if (text.endsWith('千') && DECIMAL.test(text.slice(0, -1)))
    return Number(text.slice(0, -1)) * 1000;
  return text === '' ? null : readUnits(text, WAN);
}

function readNumber(text: string): number | null {
  const [high = '', low, ...extra] = text.split('万');
  const leading = readBelowWan(high);
  if (low === undefined || leading === null) return leading;
  const trailing = readUnits(low, WAN);
  if (extra.length > 0 || trailing === null || (low !== '' && high.includes('.'))) return null;
  return leading * WAN + trailing;
}

/**
 * Reads money or distance as riders type it: `35,000`, `¥35000元`, `3.5万`, `3.5w`, `3万5`, `三万五`.
 * Gives null for whatever has no single meaning.
 */
export function parseAmount(text: string): number | null {
  const tidied = tidy(text);
  // 三四万 means "thirty or forty thousand", and 35.000 is thirty-five thousand in half the world.
  if (/^[^.]*[一二三四五六七八九]{2}/.test(tidied) || /^[1-9]\d{0,2}\.\d{3}$/.test(tidied))
    return null;
  const value = readNumber(
    tidied
      .replace(/^\d{1,3}([, ]\d{3})+(?!\d)/, grouped => grouped.replace(/[, ]/g, ''))
      .replace(/[零一二三四五六七八九]/g, digit => String(HAN_DIGITS.indexOf(digit))),
  );
  return value === null || value > Number.MAX_SAFE_INTEGER ? null : Number(value.toFixed(6));
}

/** Why `parseAmount` refused a text. */
export function amountProblem(text: string): InputError {
  const tidied = tidy(text);
  if (tidied === '') return 'required';
  if (/^[-−负]/.test(tidied)) return 'amountNegative';
  if (/[-–—~到至]|[一二三四五六七八九]{2}/.test(tidied)) return 'amountIsRange';
  if (/[多几余约来+]|左右|上下|大概|以[上下内]|出头|about|around/.test(tidied))
    return 'amountVague';
  return 'amountUnclear';
}
