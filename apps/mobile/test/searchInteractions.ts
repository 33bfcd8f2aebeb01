import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from './interactions';
import { advanceTime } from './renderApp';

/** Covers the closing animation of a sheet. */
export const SHEET_CLOSE_DELAY_MS = 500;

export async function submitSearch(query: string) {
  const field = await screen.findByLabelText('Search foods');
  await userEvent.paste(field, query);
  await userEvent.type(field, '', { submitEditing: true });
  await advanceTime(0);
}

export async function toggleChip(name: string) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function applyDraft() {
  await pressButton('Apply');
  await advanceTime(SHEET_CLOSE_DELAY_MS);
}

/** Opens the Filters sheet, toggles one chip and applies. */
export async function toggleFilter(name: string) {
  await pressButton(/^(Filters|Change$)/);
  await toggleChip(name);
  await applyDraft();
}
