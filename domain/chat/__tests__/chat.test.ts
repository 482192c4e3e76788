import { range } from 'es-toolkit';
import { cautionFor, joinLatest } from '../message';

test.each([
  ['先交500定金，我给你留车', 'deposit'],
  ['订 金 两千', 'deposit'],
  ['你先转1000过来', 'deposit'],
  ['Send a DEPOSIT first', 'deposit'],
  ['加我微信', 'weChat'],
  ['加个V详聊', 'weChat'],
  ['ＶＸ：abc123', 'weChat'],
  ['薇.信 聊', 'weChat'],
  ['Add me on WeChat', 'weChat'],
  ['周六能看车吗？', undefined],
  ['加装了护杠，参加V4车友会', undefined],
  ['Can we meet at ten?', undefined],
  ['Can we chat tomorrow?', undefined],
  ['我先打个电话', undefined],
])('%s → %s', (text, caution) => expect(cautionFor(text)).toBe(caution));

test('the latest page joins what is held, unless there is a gap between them', () => {
  const messages = (newest, oldest) => range(newest, oldest - 1, -1).map(id => ({ id: `m${id}` }));
  expect(joinLatest(messages(65, 36), messages(60, 1))).toEqual(messages(65, 1));
  expect(joinLatest(messages(100, 71), messages(60, 1))).toEqual(messages(100, 71));
  expect(joinLatest(messages(3, 2), messages(3, 1))).toEqual(messages(3, 2));
});
