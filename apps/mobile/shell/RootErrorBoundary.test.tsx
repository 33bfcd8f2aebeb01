import { screen } from '@testing-library/react-native';

import { FakeApi } from '@/test/FakeApi';
import { buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';
import { addShoppingListRoutes, buildListItem } from '@/test/shoppingListRoutes';

async function renderUnrenderableList() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const api = new FakeApi();
  api.addRoute('GET /list', () => ({ items: [{ ...buildListItem('Soup'), product: null }] }));
  const reportError = jest.fn();
  await renderApp({ api, url: '/list', user: buildUser(), services: { reportError } });
  await screen.findByText('Something went wrong');
  return { api, reportError };
}

test('a rendering error is reported', async () => {
  const { reportError } = await renderUnrenderableList();

  expect(reportError).toHaveBeenCalledWith(expect.any(TypeError));
});

test('restarting recovers from a stored response that cannot be rendered', async () => {
  const { api } = await renderUnrenderableList();
  await advanceTime(2_000);
  addShoppingListRoutes(api, [buildListItem('Soup')]);

  await pressButton('Restart ShelfLight');

  expect(await screen.findByText('Soup')).toBeVisible();
});
