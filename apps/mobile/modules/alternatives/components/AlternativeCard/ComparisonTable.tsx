import { View } from 'react-native';

import { TrafficLightDot } from '@/modules/products/components/TrafficLightDot';
import { describeTrafficLight } from '@/modules/products/lib/trafficLights';
import { AppText } from '@/shared/components/AppText';
import { TableCell, TableHeader, TableRow } from '@/shared/components/Table';
import { NUTRIENT_LABELS, NUTRIENT_UNITS } from '@/shared/constants/labels';
import { formatAmount } from '@/shared/lib/formatting';
import type { ProductSummary, TrafficLight } from '@/shared/lib/generated';

function TrafficLightCell({ light }: { light: TrafficLight }) {
  return (
    <TableCell>
      <AppText variant="callout" weight="semibold">
        {formatAmount(light.value, NUTRIENT_UNITS[light.nutrient])}
      </AppText>
      <TrafficLightDot level={light.level} />
    </TableCell>
  );
}

interface ComparisonTableProps {
  original: ProductSummary;
  alternative: ProductSummary;
}

export function ComparisonTable({ original, alternative }: ComparisonTableProps) {
  const units = new Set([original.servingUnit, alternative.servingUnit]);

  return (
    <View>
      <TableHeader
        label={`Per 100 ${[...units].join(' / ')}`}
        columnLabels={['Yours', 'This swap']}
      />
      {original.trafficLights.map((originalLight) => {
        const { nutrient } = originalLight;
        const alternativeLight = alternative.trafficLights.find(
          (light) => light.nutrient === nutrient,
        );

        return (
          alternativeLight && (
            <TableRow
              key={nutrient}
              label={NUTRIENT_LABELS[nutrient]}
              accessibilityLabel={[
                `Yours: ${describeTrafficLight(originalLight)}`,
                `This swap: ${describeTrafficLight(alternativeLight)}`,
              ].join('. ')}
            >
              <TrafficLightCell light={originalLight} />
              <TrafficLightCell light={alternativeLight} />
            </TableRow>
          )
        );
      })}
    </View>
  );
}
