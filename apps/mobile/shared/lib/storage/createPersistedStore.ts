import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

interface PersistedStoreOptions<State> {
  /** The AsyncStorage key. */
  name: string;
  /** Selects the fields to store, and validates them on read. Other fields stay in memory. */
  schema: z.ZodType<Partial<NoInfer<State>>> & { shape: object };
  initialState: State;
}

/**
 * Creates a zustand store that is saved in AsyncStorage. Missing, unreadable or invalid data gives
 * `initialState`. List the store in `shell/stores.ts`, which loads it before the first screen.
 */
export function createPersistedStore<State extends object>({
  name,
  schema,
  initialState,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  return create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      partialize: (state) =>
        Object.fromEntries(Object.entries(state).filter(([key]) => key in schema.shape)),
      merge: (storedState) => ({ ...initialState, ...schema.safeParse(storedState).data }),
    }),
  );
}
