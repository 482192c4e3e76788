import { flattenObject, mapValues } from 'es-toolkit';
import { NOTICE_TEMPLATES } from '../../../domain/inbox/notice';
import { en } from '../en';
import { zh } from '../zh';

const placeholders = text => [...new Set(text.match(/\{\{\w+\}\}/g))].sort();
const english = Object.entries(flattenObject(en));
const chinese = flattenObject(zh);

test('both languages have the same keys and placeholders', () => {
  const general = english.filter(([key]) => !key.endsWith('_one'));
  expect(mapValues(Object.fromEntries(general), placeholders)).toEqual(
    mapValues(chinese, placeholders),
  );
});

test('each English singular has the placeholders of its plural', () => {
  const singulars = english.filter(([key]) => key.endsWith('_one'));
  expect(singulars.map(([key, text]) => [key, placeholders(text)])).toEqual(
    singulars.map(([key]) => [key, placeholders(chinese[key.slice(0, -4)])]),
  );
});

test('notices have the same placeholders in both languages', () => {
  const inLanguage = language =>
    mapValues(NOTICE_TEMPLATES, template => placeholders(template[language].join()));
  expect(inLanguage('en')).toEqual(inLanguage('zh'));
});
