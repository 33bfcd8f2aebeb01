import { screen } from '@testing-library/react-native';

import type { AlternativesResponse, ProductResponse, UserResponse } from '@/shared/lib/generated';

import { FakeApi } from './FakeApi';
import { buildProduct } from './fixtures';
import { renderApp } from './renderApp';

export const PRODUCT_URL = '/product/product-1';
export const ALTERNATIVES_URL = `${PRODUCT_URL}/alternatives`;

/** Returns an API that serves one product and its alternatives under every id. */
export function createProductApi(
  product: Partial<ProductResponse> = {},
  alternatives: Partial<AlternativesResponse> = { emptyReason: 'already_healthiest' },
) {
  const api = new FakeApi();
  api.addRoute('GET /products/:id', ({ params }) => buildProduct({ id: params.id, ...product }));
  api.addRoute('GET /products/:id/alternatives', () => ({
    items: [],
    emptyReason: null,
    excludedProductCount: 0,
    ...alternatives,
  }));
  return api;
}

/** Opens the Product screen and waits for its content. */
export async function renderProduct(product: Partial<ProductResponse> = {}, user?: UserResponse) {
  const api = createProductApi(product);
  const app = await renderApp({ api, url: PRODUCT_URL, user });
  await screen.findByText('Nutrition');
  return { api, app };
}
