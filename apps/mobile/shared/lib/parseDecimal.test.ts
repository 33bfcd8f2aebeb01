import { parseDecimal } from './parseDecimal';

test.each([
  ['5', 5],
  ['0.5', 0.5],
  ['0,5', 0.5],
  [',5', 0.5],
  ['12,25', 12.25],
  ['0,125', 0.125],
  ['5.', 5],
  [' 7 ', 7],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  ['1,200', 1200],
  ['1,200.5', 1200.5],
])('reads the comma in "%s" as a thousands separator', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '.', '-1', '1e3', '0x10', '1.2.3', '5 g', 'Infinity'])(
  'rejects "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
