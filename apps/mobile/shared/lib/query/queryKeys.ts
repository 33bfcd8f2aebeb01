/**
 * Every query key in the app. An `all…` key is the prefix that invalidates its whole group.
 * Keys of responses that depend on the caller include the user id.
 */
export const queryKeys = {
  allProducts: ['product'],
  product: (productId: string) => ['product', productId],

  allAlternatives: ['alternatives'],
  alternatives: (productId: string, parameters: object) => ['alternatives', productId, parameters],

  allSearches: ['search'],
  search: (parameters: object) => ['search', parameters],

  allReviews: ['reviews'],
  reviews: (productId: string) => ['reviews', productId],
  ownReview: (productId: string, userId: string | null) => ['reviews', productId, userId],

  discover: ['discover'],
  categories: ['categories'],

  allMemberData: ['member'],
  currentUser: (userId: string | null) => ['member', userId, 'account'],
  shoppingList: (userId: string | null) => ['member', userId, 'shoppingList'],
  myRequests: (userId: string) => ['member', userId, 'requests'],

  allCuratorData: ['curator'],
  curatorRequests: (userId: string) => ['curator', userId, 'requests'],
  curatorDrafts: (userId: string) => ['curator', userId, 'drafts'],
  curatorProduct: (userId: string, productId: string) => ['curator', userId, 'product', productId],
  curatorPreview: (userId: string, parameters: object) => [
    'curator',
    userId,
    'preview',
    parameters,
  ],
  curatorReviews: (userId: string) => ['curator', userId, 'reviews'],
} as const;
