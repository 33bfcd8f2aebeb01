import { screen } from '@testing-library/react-native';

import { buildUser } from '@/test/fixtures';
import { renderProduct } from '@/test/renderProduct';

const user = buildUser({ defaultExclusions: ['peanuts', 'tree_nuts'] });

test('warns about every avoided allergen and no other', async () => {
  await renderProduct({ allergens: ['peanuts', 'tree_nuts', 'soy'] }, user);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Contains peanuts and tree nuts, which you avoid',
  );
});

test('warns about a trace of an avoided allergen', async () => {
  await renderProduct({ traceAllergens: ['peanuts'] }, user);

  expect(screen.getByRole('alert')).toHaveTextContent('May contain peanuts, which you avoid');
});

test('lists allergens that are not avoided without a warning', async () => {
  await renderProduct({ allergens: ['soy'], traceAllergens: ['dairy'] }, user);

  expect(screen.getByText('Soy')).toBeOnTheScreen();
  expect(screen.getByText('May contain dairy')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('highlights only the avoided allergens in the ingredients', async () => {
  await renderProduct(
    {
      ingredientSegments: [
        { text: 'almonds', allergens: ['tree_nuts'] },
        { text: ', salt, ', allergens: [] },
        { text: 'soy lecithin', allergens: ['soy'] },
      ],
    },
    user,
  );

  expect(screen.getByText('almonds').props.className).toContain('text-red-text');
  expect(screen.getByText('soy lecithin').props.className).not.toContain('text-red-text');
});

describe('with an unreadable ingredient list', () => {
  test('tells a guest that the allergens are unknown', async () => {
    await renderProduct({ hasAllergenData: false });

    expect(screen.getByText('Allergens unknown')).toBeOnTheScreen();
  });

  test('does not claim that allergens or additives are absent', async () => {
    await renderProduct({ hasAllergenData: false });

    expect(screen.queryByText(/found none/)).not.toBeOnTheScreen();
  });

  test('still warns about a detected allergen', async () => {
    await renderProduct({ hasAllergenData: false, allergens: ['peanuts'] }, user);

    expect(screen.getByRole('alert')).toHaveTextContent(/Contains peanuts/);
  });
});
