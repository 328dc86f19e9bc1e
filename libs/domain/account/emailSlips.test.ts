import { correctedEmail } from './emailSlips';

test.each([
  [' Ana@gmial.com ', 'ana@gmail.com'],
  ['ana@gmail.con', 'ana@gmail.com'],
  ['ana@gmail.co', 'ana@gmail.com'],
  ['ana@hotmal.com', 'ana@hotmail.com'],
  ['ana@yahooo.com', 'ana@yahoo.com'],
  ['ana@icloud.comm', 'ana@icloud.com'],
  ['ana@gmail.com', null],
  ['ana@ymail.com', null],
  ['ana@yahoo.co.uk', null],
  ['ana@gmx.com', null],
  ['ana', null],
])('%p suggests %p', (typed, meant) => expect(correctedEmail(typed)).toBe(meant));
