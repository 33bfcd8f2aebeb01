import { formatAmount, formatCount, formatList, formatMonth, formatTimeAgo } from './formatting';

test.each([
  [0, '0\u00A0mg'],
  [17.5, '17.5\u00A0mg'],
  [1200, '1,200\u00A0mg'],
  [null, '–'],
])('formats the amount %s as "%s"', (value, expected) => {
  expect(formatAmount(value, 'mg')).toBe(expected);
});

test.each([
  [0, '0 reviews'],
  [1, '1 review'],
  [1500, '1,500 reviews'],
])('formats the count %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'review')).toBe(expected);
});

test.each([
  [['soy'], 'soy'],
  [['soy', 'egg'], 'soy and egg'],
  [['soy', 'egg', 'fish'], 'soy, egg and fish'],
])('formats the list %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test('keeps the month of a date on its first day', () => {
  expect(formatMonth('2026-04-01')).toBe('April 2026');
});

describe('formatTimeAgo at noon on April 15', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2026-04-15T12:00') }));
  afterEach(() => jest.useRealTimers());

  test.each([
    ['2026-04-15T12:05', 'Just now'],
    ['2026-04-15T11:59', '1 minute ago'],
    ['2026-04-15T10:00', '2 hours ago'],
    ['2026-04-14T08:00', 'Yesterday'],
    ['2026-04-13T23:00', '2 days ago'],
    ['2026-04-08T12:00', 'Apr 8, 2026'],
  ])('formats %s as "%s"', (timestamp, expected) => {
    expect(formatTimeAgo(timestamp)).toBe(expected);
  });
});
