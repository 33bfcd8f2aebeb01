import { act, screen, userEvent, within } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Pulls down the list of the top screen. Testing Library has no gesture for it. */
export async function pullToRefresh() {
  const list = screen.container.queryAll(({ props }) => Boolean(props.refreshControl)).at(-1);
  if (!list) throw new Error('No rendered scroll view has a refreshControl');
  await act(() => list.props.refreshControl.props.onRefresh());
}

export async function toggleCheckboxes(...names: string[]) {
  for (const name of names) await userEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function openTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

/** Signs out from Profile, which must be open. */
export async function signOut() {
  await pressButton('Sign out');
  await userEvent.press(
    within(screen.getByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' }),
  );
}
