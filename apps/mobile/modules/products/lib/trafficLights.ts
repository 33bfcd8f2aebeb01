import { NUTRIENT_LABELS, NUTRIENT_UNITS } from '@/shared/constants/labels';
import type { Tone } from '@/shared/constants/tones';
import { formatCount } from '@/shared/lib/formatting';
import type { TrafficLight, TrafficLightLevel } from '@/shared/lib/generated';

export const LEVEL_LABELS: Record<TrafficLightLevel, string> = {
  green: 'Low',
  amber: 'Medium',
  red: 'High',
  unknown: 'Unknown',
};

export const LEVEL_TONES: Record<TrafficLightLevel, Tone> = {
  green: 'green',
  amber: 'amber',
  red: 'red',
  unknown: 'neutral',
};

const UNIT_NAMES = { g: 'gram', mg: 'milligram' };

/** Returns the accessibility label of a light, such as "Sugar, high, 25 grams". */
export function describeTrafficLight({ nutrient, level, value }: TrafficLight): string {
  const description = `${NUTRIENT_LABELS[nutrient]}, ${LEVEL_LABELS[level].toLowerCase()}`;
  if (value === null) return description;
  return `${description}, ${formatCount(value, UNIT_NAMES[NUTRIENT_UNITS[nutrient]])}`;
}
