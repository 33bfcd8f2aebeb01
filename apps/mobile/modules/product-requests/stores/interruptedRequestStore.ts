import { z } from 'zod';

import { createPersistedStore } from '@/shared/lib/storage/createPersistedStore';

import type { RequestFormValues } from '../lib/requestForm';

const storedValuesSchema = z.object({
  name: z.string(),
  brand: z.string(),
  store: z.string(),
  notes: z.string(),
  photoUris: z.array(z.string()),
});

/**
 * Holds the Request Product form while the camera is open, because Android may destroy the app
 * to free memory for the camera. `formValues` is null at all other times.
 */
export const useInterruptedRequestStore = createPersistedStore<{
  formValues: RequestFormValues | null;
}>({
  name: 'interruptedRequest',
  schema: z.object({ formValues: storedValuesSchema.nullable() }),
  initialState: { formValues: null },
});

export function getInterruptedRequest(): RequestFormValues | null {
  return useInterruptedRequestStore.getState().formValues;
}

export function setInterruptedRequest(formValues: RequestFormValues | null): void {
  useInterruptedRequestStore.setState({ formValues });
}
