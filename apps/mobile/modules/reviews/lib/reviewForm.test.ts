import { reviewFormSchema } from './reviewForm';

test.each([
  ['10 characters', 'a'.repeat(10)],
  ['1000 characters', 'a'.repeat(1000)],
  ['1000 emoji', '😋'.repeat(1000)],
])('accepts a text of %s', (_, text) => {
  expect(reviewFormSchema.safeParse({ rating: 3, text }).success).toBe(true);
});

test.each([
  ['9 characters and surrounding spaces', ` ${'a'.repeat(9)} `, 'Write at least 10 characters'],
  ['9 emoji', '😋'.repeat(9), 'Write at least 10 characters'],
  ['1001 characters', 'a'.repeat(1001), 'Use 1000 characters or fewer'],
])('rejects a text of %s', (_, text, message) => {
  expect(reviewFormSchema.safeParse({ rating: 3, text }).error?.issues).toMatchObject([
    { message },
  ]);
});
