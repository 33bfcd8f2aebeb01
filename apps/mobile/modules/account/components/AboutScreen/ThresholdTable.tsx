import { View } from 'react-native';

import { TrafficLightDot } from '@/modules/products/components/TrafficLightDot';
import { AppText } from '@/shared/components/AppText';
import { TableCell, TableHeader, TableRow } from '@/shared/components/Table';
import { NUTRIENT_LABELS, NUTRIENT_UNITS } from '@/shared/constants/labels';
import { formatAmount } from '@/shared/lib/formatting';
import type { Nutrient } from '@/shared/lib/generated';

interface Threshold {
  nutrient: Nutrient;
  greenMax: number;
  amberMax: number;
}

/** For display only: the server assigns every light. */
const THRESHOLDS: Threshold[] = [
  { nutrient: 'fat', greenMax: 3, amberMax: 17.5 },
  { nutrient: 'sugar', greenMax: 5, amberMax: 22.5 },
  { nutrient: 'sodium', greenMax: 120, amberMax: 600 },
  { nutrient: 'cholesterol', greenMax: 20, amberMax: 60 },
];

function ThresholdRow({ nutrient, greenMax, amberMax }: Threshold) {
  const label = NUTRIENT_LABELS[nutrient];
  const limits = [greenMax, amberMax].map((limit) => formatAmount(limit, NUTRIENT_UNITS[nutrient]));

  return (
    <TableRow
      label={label}
      accessibilityLabel={`${label}: green up to ${limits[0]}, red above ${limits[1]}`}
    >
      {limits.map((limit, index) => (
        <TableCell key={limit}>
          <AppText variant="callout" weight="semibold">
            {limit}
          </AppText>
          <TrafficLightDot level={index === 0 ? 'green' : 'red'} />
        </TableCell>
      ))}
    </TableRow>
  );
}

export function ThresholdTable() {
  return (
    <View className="pt-1">
      <TableHeader label="Per 100 g" columnLabels={['Green up to', 'Red above']} />
      {THRESHOLDS.map((threshold) => (
        <ThresholdRow key={threshold.nutrient} {...threshold} />
      ))}
    </View>
  );
}
