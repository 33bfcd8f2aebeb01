import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type {
  CategoryResponse,
  EditableProduct,
  ProductPreview,
  ProductUpdate,
} from '@/shared/lib/generated';

import { FakeApi } from './FakeApi';
import { buildProduct, buildProductSummary, buildUser } from './fixtures';
import { pressButton } from './interactions';
import { advanceTime, renderApp } from './renderApp';

export const PREVIEW_ROUTE = 'POST /curator/products/:id/preview';
export const UPDATE_ROUTE = 'PATCH /curator/products/:id';
export const PUBLISH_ROUTE = 'POST /curator/products/:id/publish';

const CATEGORIES: CategoryResponse[] = [
  { name: 'Cold cereal', group: 'Cereal' },
  { name: 'Potato chips', group: 'Snacks' },
];

export function buildPreview(overrides: Partial<ProductPreview> = {}): ProductPreview {
  return { ...buildProductSummary(), rejectedValues: [], ...overrides };
}

/** Opens the editor as a curator, by default on a draft with one photo. */
export async function renderEditor(overrides: Partial<EditableProduct> = {}) {
  const product: EditableProduct = {
    ...buildProduct({ status: 'draft' }),
    declaredAllergens: [],
    declaredTraceAllergens: [],
    imagePhotoKey: null,
    photoKeys: ['photo-1'],
    ...overrides,
  };
  const api = new FakeApi();
  for (const route of [
    'GET /curator/products/:id',
    'GET /products/:id',
    UPDATE_ROUTE,
    PUBLISH_ROUTE,
  ]) {
    api.addMemberRoute(route, () => product);
  }
  api.addMemberRoute(PREVIEW_ROUTE, () => buildPreview());
  api.addRoute('GET /categories', () => ({ items: CATEGORIES }));
  const user = buildUser({ role: 'curator' });
  const app = await renderApp({ api, user, url: `/curator/products/${product.id}` });
  await screen.findAllByText('Shoppers will see');
  return { api, app, product, user };
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function selectRadio(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Presses Save and returns the update that the server received, if any. */
export async function saveProduct(api: FakeApi) {
  await pressButton('Save');
  await advanceTime(0);
  return api.getRequests(UPDATE_ROUTE).at(-1)?.body as ProductUpdate | undefined;
}
