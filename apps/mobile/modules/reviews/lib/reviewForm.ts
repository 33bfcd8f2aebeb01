import { z } from 'zod';

export const MIN_TEXT_LENGTH = 10;
export const MAX_TEXT_LENGTH = 1000;

/** Counts code points without surrounding whitespace, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export const reviewFormSchema = z.object({
  rating: z.int().min(1, 'Choose a rating'),
  text: z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) >= MIN_TEXT_LENGTH,
      `Write at least ${MIN_TEXT_LENGTH} characters`,
    )
    .refine(
      (text) => countCharacters(text) <= MAX_TEXT_LENGTH,
      `Use ${MAX_TEXT_LENGTH} characters or fewer`,
    ),
});
