import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Heart from 'lucide-react-native/icons/heart';
import Sprout from 'lucide-react-native/icons/sprout';
import Zap from 'lucide-react-native/icons/zap';

import type { Allergen, Benefit, Diet, Nutrient } from '@/shared/lib/generated';

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  gluten: 'Gluten',
  dairy: 'Dairy',
  peanuts: 'Peanuts',
  tree_nuts: 'Tree nuts',
  soy: 'Soy',
  egg: 'Egg',
  fish: 'Fish',
  shellfish: 'Shellfish',
  sesame: 'Sesame',
};

/** Labels for the chips on which a user chooses exclusions. */
export const ALLERGEN_OPTION_LABELS: Record<Allergen, string> = {
  ...ALLERGEN_LABELS,
  dairy: 'Dairy / lactose',
};

export const DIET_LABELS: Record<Diet, string> = {
  organic: 'Organic',
  natural: 'Natural',
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
};

export const BENEFIT_LABELS: Record<Benefit, string> = {
  heart_healthy: 'Heart healthy',
  digestive_healthy: 'Digestive healthy',
  high_protein: 'High protein',
  electrolyte: 'Electrolyte',
};

export const BENEFIT_ICONS: Record<Benefit, LucideIcon> = {
  heart_healthy: Heart,
  digestive_healthy: Sprout,
  high_protein: Dumbbell,
  electrolyte: Zap,
};

export const NUTRIENT_LABELS: Record<Nutrient, string> = {
  fat: 'Fat',
  sugar: 'Sugar',
  sodium: 'Sodium',
  cholesterol: 'Cholesterol',
};

export const NUTRIENT_UNITS: Record<Nutrient, 'g' | 'mg'> = {
  fat: 'g',
  sugar: 'g',
  sodium: 'mg',
  cholesterol: 'mg',
};

/** The fields of a product's `per100g` and `perServing`, in display order. */
export const NUTRITION_FIELDS = [
  { name: 'energyKcal', label: 'Energy', unit: 'kcal' },
  { name: 'fatG', label: 'Fat', unit: 'g' },
  { name: 'satFatG', label: 'Saturated fat', unit: 'g' },
  { name: 'sugarG', label: 'Sugar', unit: 'g' },
  { name: 'sodiumMg', label: 'Sodium', unit: 'mg' },
  { name: 'cholesterolMg', label: 'Cholesterol', unit: 'mg' },
  { name: 'proteinG', label: 'Protein', unit: 'g' },
  { name: 'fiberG', label: 'Fiber', unit: 'g' },
] as const;
