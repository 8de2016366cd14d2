import {expect, test} from 'vitest';
import {applyCodeEdit} from './normalizeCode';

test.each([
  ' 048213 ',
  '048213\n',
  '048\u00A0213',
  '0 4 8 2 1 3',
  '048-213',
  '０４８２１３',
])('keeps all six digits when %j is pasted', text => {
  expect(applyCodeEdit('', text)).toBe('048213');
});

test.each(['12', '999999'])(
  'replaces the digits %s when a whole code is pasted after them',
  previousCode => {
    expect(applyCodeEdit(previousCode, `${previousCode}048 213`)).toBe(
      '048213',
    );
  },
);

test.each([
  ['048', '0482', '0482'],
  ['048', '04', '04'],
  ['048213', '0482137', '048213'],
])('editing %s to %s by typing gives %s', (previousCode, text, expected) => {
  expect(applyCodeEdit(previousCode, text)).toBe(expected);
});
