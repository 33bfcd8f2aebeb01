import { screen } from '@testing-library/react-native';

import { FakeApi } from './FakeApi';
import { createFakeCamera } from './fakeCamera';
import { buildUser } from './fixtures';
import { pressButton } from './interactions';
import { addProductRequestRoutes } from './productRequestRoutes';
import { advanceTime, renderApp } from './renderApp';

export async function addPhoto() {
  await pressButton('Add photo');
  await advanceTime(0);
}

/** Opens Request Product for "Seed Crackers" and takes `photoCount` photos. */
export async function renderRequestForm({ photoCount = 0, isGuest = false } = {}) {
  const api = new FakeApi();
  const server = addProductRequestRoutes(api);
  const camera = createFakeCamera();
  const app = await renderApp({
    api,
    url: '/requests/new?name=Seed%20Crackers',
    user: isGuest ? undefined : buildUser(),
    services: { camera },
  });
  await screen.findByLabelText('Product name');
  for (let index = 0; index < photoCount; index++) await addPhoto();
  return { api, app, camera, server };
}
