import avocado from '@iconify-icons/fluent-emoji-flat/avocado';
import babyBottle from '@iconify-icons/fluent-emoji-flat/baby-bottle';
import beans from '@iconify-icons/fluent-emoji-flat/beans';
import bowlWithSpoon from '@iconify-icons/fluent-emoji-flat/bowl-with-spoon';
import bread from '@iconify-icons/fluent-emoji-flat/bread';
import broccoli from '@iconify-icons/fluent-emoji-flat/broccoli';
import butter from '@iconify-icons/fluent-emoji-flat/butter';
import candy from '@iconify-icons/fluent-emoji-flat/candy';
import cannedFood from '@iconify-icons/fluent-emoji-flat/canned-food';
import cheeseWedge from '@iconify-icons/fluent-emoji-flat/cheese-wedge';
import chestnut from '@iconify-icons/fluent-emoji-flat/chestnut';
import chocolateBar from '@iconify-icons/fluent-emoji-flat/chocolate-bar';
import cookedRice from '@iconify-icons/fluent-emoji-flat/cooked-rice';
import cookie from '@iconify-icons/fluent-emoji-flat/cookie';
import cooking from '@iconify-icons/fluent-emoji-flat/cooking';
import cupWithStraw from '@iconify-icons/fluent-emoji-flat/cup-with-straw';
import cupcake from '@iconify-icons/fluent-emoji-flat/cupcake';
import curryRice from '@iconify-icons/fluent-emoji-flat/curry-rice';
import custard from '@iconify-icons/fluent-emoji-flat/custard';
import cutOfMeat from '@iconify-icons/fluent-emoji-flat/cut-of-meat';
import falafel from '@iconify-icons/fluent-emoji-flat/falafel';
import fish from '@iconify-icons/fluent-emoji-flat/fish';
import glassOfMilk from '@iconify-icons/fluent-emoji-flat/glass-of-milk';
import greenSalad from '@iconify-icons/fluent-emoji-flat/green-salad';
import honeyPot from '@iconify-icons/fluent-emoji-flat/honey-pot';
import hotBeverage from '@iconify-icons/fluent-emoji-flat/hot-beverage';
import hotPepper from '@iconify-icons/fluent-emoji-flat/hot-pepper';
import iceCream from '@iconify-icons/fluent-emoji-flat/ice-cream';
import jar from '@iconify-icons/fluent-emoji-flat/jar';
import olive from '@iconify-icons/fluent-emoji-flat/olive';
import pie from '@iconify-icons/fluent-emoji-flat/pie';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import popcorn from '@iconify-icons/fluent-emoji-flat/popcorn';
import potOfFood from '@iconify-icons/fluent-emoji-flat/pot-of-food';
import poultryLeg from '@iconify-icons/fluent-emoji-flat/poultry-leg';
import redApple from '@iconify-icons/fluent-emoji-flat/red-apple';
import riceCracker from '@iconify-icons/fluent-emoji-flat/rice-cracker';
import salt from '@iconify-icons/fluent-emoji-flat/salt';
import sandwich from '@iconify-icons/fluent-emoji-flat/sandwich';
import shoppingBags from '@iconify-icons/fluent-emoji-flat/shopping-bags';
import spaghetti from '@iconify-icons/fluent-emoji-flat/spaghetti';

import type { IllustrationSource } from '@/shared/components/Illustration';
import { colorTokens } from '@/shared/constants/tokens';
import type { CategoryGroup } from '@/shared/lib/generated';

interface CategoryIllustration {
  source: IllustrationSource;
  backgroundColor: string;
}

const { cream, peach, sky, mint, lilac } = colorTokens.tint;

export const CATEGORY_ILLUSTRATIONS: Record<CategoryGroup, CategoryIllustration> = {
  Drinks: { source: cupWithStraw, backgroundColor: sky },
  'Coffee and tea': { source: hotBeverage, backgroundColor: cream },
  Milk: { source: glassOfMilk, backgroundColor: cream },
  Dairy: { source: glassOfMilk, backgroundColor: sky },
  Cheese: { source: cheeseWedge, backgroundColor: cream },
  Eggs: { source: cooking, backgroundColor: cream },
  Cereal: { source: bowlWithSpoon, backgroundColor: cream },
  Bars: { source: chocolateBar, backgroundColor: cream },
  Bread: { source: bread, backgroundColor: cream },
  'Cakes and pastries': { source: cupcake, backgroundColor: lilac },
  Cookies: { source: cookie, backgroundColor: cream },
  Crackers: { source: riceCracker, backgroundColor: cream },
  Snacks: { source: popcorn, backgroundColor: cream },
  'Nuts and seeds': { source: chestnut, backgroundColor: cream },
  Candy: { source: candy, backgroundColor: lilac },
  Chocolate: { source: chocolateBar, backgroundColor: peach },
  'Frozen desserts': { source: iceCream, backgroundColor: lilac },
  Desserts: { source: custard, backgroundColor: lilac },
  Fruit: { source: redApple, backgroundColor: mint },
  Vegetables: { source: broccoli, backgroundColor: mint },
  Beans: { source: beans, backgroundColor: peach },
  Pasta: { source: spaghetti, backgroundColor: peach },
  'Rice and grains': { source: cookedRice, backgroundColor: sky },
  Soup: { source: potOfFood, backgroundColor: peach },
  Meals: { source: curryRice, backgroundColor: sky },
  Pizza: { source: pizza, backgroundColor: peach },
  Sandwiches: { source: sandwich, backgroundColor: cream },
  Salads: { source: greenSalad, backgroundColor: mint },
  Meat: { source: cutOfMeat, backgroundColor: peach },
  Poultry: { source: poultryLeg, backgroundColor: peach },
  Seafood: { source: fish, backgroundColor: sky },
  'Plant protein': { source: falafel, backgroundColor: mint },
  Sauces: { source: cannedFood, backgroundColor: peach },
  Condiments: { source: hotPepper, backgroundColor: peach },
  Dips: { source: avocado, backgroundColor: mint },
  'Pickles and olives': { source: olive, backgroundColor: mint },
  Spreads: { source: jar, backgroundColor: cream },
  'Oils and fats': { source: butter, backgroundColor: sky },
  Sweeteners: { source: honeyPot, backgroundColor: cream },
  Baking: { source: pie, backgroundColor: cream },
  Seasonings: { source: salt, backgroundColor: sky },
  'Baby food': { source: babyBottle, backgroundColor: lilac },
  Other: { source: shoppingBags, backgroundColor: mint },
};
