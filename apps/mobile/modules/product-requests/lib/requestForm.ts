import { z } from 'zod';

import { createTextSchema } from '@/shared/lib/createTextSchema';

export const MAX_PHOTO_COUNT = 3;
export const MAX_NOTES_LENGTH = 500;
const MAX_NAME_LENGTH = 120;

export const requestFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter the product’s name.'),
  brand: createTextSchema(MAX_NAME_LENGTH),
  store: createTextSchema(MAX_NAME_LENGTH),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  photoUris: z.array(z.string()).min(1).max(MAX_PHOTO_COUNT),
});

export type RequestFormValues = z.infer<typeof requestFormSchema>;

export function createFormValues(name: string): RequestFormValues {
  return { name, brand: '', store: '', notes: '', photoUris: [] };
}
