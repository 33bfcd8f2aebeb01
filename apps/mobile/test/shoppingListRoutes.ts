import type {
  ProductSummary,
  ShoppingListItemCreate,
  ShoppingListItemResponse,
  ShoppingListItemUpdate,
} from '@/shared/lib/generated';

import { FakeApiError, type FakeApi } from './FakeApi';
import { buildProductSummary, buildUser, TIMESTAMP } from './fixtures';

type ItemOverrides = Partial<Omit<ShoppingListItemResponse, 'product'>> & {
  product?: Partial<ProductSummary>;
};

/** `name` is the product's name, the product's id and the item's id. */
export function buildListItem(
  name: string,
  { product, ...overrides }: ItemOverrides = {},
): ShoppingListItemResponse {
  return {
    id: name,
    userId: buildUser().id,
    productId: name,
    quantity: 1,
    checked: false,
    addedAt: TIMESTAMP,
    product: buildProductSummary({ id: name, name, ...product }),
    ...overrides,
  };
}

/** Serves a shopping list from memory. Returns the server's items by id. */
export function addShoppingListRoutes(api: FakeApi, initialItems: ShoppingListItemResponse[] = []) {
  const items = new Map(initialItems.map((item) => [item.id, item]));
  const listItems = (userId: string) =>
    [...items.values()].filter((item) => item.userId === userId);

  function getItem(userId: string, itemId: string | undefined) {
    const item = listItems(userId).find(({ id }) => id === itemId);
    if (!item) throw new FakeApiError(404, 'list_item_not_found', 'No such item.');
    return item;
  }

  api.addMemberRoute('GET /list', ({ user }) => ({ items: listItems(user.id) }));
  api.addMemberRoute<ShoppingListItemCreate>('POST /list', ({ user, body: { productId } }) => {
    const quantity = (items.get(productId)?.quantity ?? 0) + 1;
    items.set(productId, buildListItem(productId, { userId: user.id, quantity }));
    return items.get(productId);
  });
  api.addMemberRoute<ShoppingListItemUpdate>('PATCH /list/:id', ({ user, params, body }) =>
    Object.assign(getItem(user.id, params.id), body),
  );
  api.addMemberRoute('DELETE /list/:id', ({ user, params }) => {
    items.delete(getItem(user.id, params.id).id);
  });
  api.addMemberRoute('POST /list/clear-checked', ({ user }) => {
    for (const item of listItems(user.id)) if (item.checked) items.delete(item.id);
  });
  return items;
}
