import { EMPTY_FILTERS } from '@/modules/filters/lib/searchFilters';
import type {
  NutrientTable,
  ProductResponse,
  ProductSummary,
  SearchPage,
  UserResponse,
} from '@/shared/lib/generated';

export const TIMESTAMP = '2026-04-15T12:00:00Z';

export function buildUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return {
    id: 'user-1',
    displayName: 'Maya',
    role: 'member',
    defaultExclusions: [],
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildProductSummary(overrides: Partial<ProductSummary> = {}): ProductSummary {
  return {
    id: 'product-1',
    name: 'Puffed Brown Rice',
    brand: 'Field & Fern',
    category: 'Cold cereal',
    categoryGroup: 'Cereal',
    imageUrl: null,
    servingUnit: 'g',
    healthScore: 0,
    trafficLights: [
      { nutrient: 'fat', level: 'green', value: 2.5 },
      { nutrient: 'sugar', level: 'green', value: 2 },
      { nutrient: 'sodium', level: 'green', value: 15 },
      { nutrient: 'cholesterol', level: 'green', value: 0 },
    ],
    benefitTags: [],
    allergens: [],
    traceAllergens: [],
    hasAllergenData: true,
    dataSources: ['usda'],
    ...overrides,
  };
}

export function buildNutrientTable(overrides: Partial<NutrientTable> = {}): NutrientTable {
  return {
    energyKcal: 380,
    fatG: 2.5,
    satFatG: 0.5,
    carbohydrateG: 82,
    sugarG: 2,
    sodiumMg: 15,
    cholesterolMg: 0,
    proteinG: 7,
    fiberG: 4,
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<ProductResponse> = {}): ProductResponse {
  return {
    ...buildProductSummary(),
    sourceId: null,
    barcode: null,
    servingSizeG: null,
    per100g: buildNutrientTable(),
    perServing: null,
    ingredients: 'Brown rice.',
    ingredientSegments: [{ text: 'Brown rice.', allergens: [] }],
    additives: [],
    dietTags: [],
    benefitNotes: [],
    benefitText: [],
    averageRating: null,
    reviewCount: 0,
    shareUrl: 'https://api.shelflight.test/p/product-1',
    status: 'published',
    labelDate: null,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[], { page = 1, hasNextPage = false } = {}) {
  return { items, page, hasNextPage };
}

export function buildSearchPage(items: ProductSummary[]): SearchPage {
  return {
    ...buildPage(items),
    appliedFilters: EMPTY_FILTERS,
    correctedQuery: null,
    keywords: '',
  };
}
