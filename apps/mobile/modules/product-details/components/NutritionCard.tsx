import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { TableCell, TableHeader, TableRow } from '@/shared/components/Table';
import { NUTRITION_FIELDS } from '@/shared/constants/labels';
import { formatAmount } from '@/shared/lib/formatting';
import type { NutrientTable, ProductResponse } from '@/shared/lib/generated';

interface NutritionColumn {
  label: string;
  values: NutrientTable;
}

function getColumns({
  per100g,
  perServing,
  servingSizeG,
  servingUnit,
}: ProductResponse): NutritionColumn[] {
  const baseColumn = { label: `Per 100 ${servingUnit}`, values: per100g };
  if (!perServing) return [baseColumn];
  return [
    baseColumn,
    { label: `${formatAmount(servingSizeG, servingUnit)} serving`, values: perServing },
  ];
}

interface NutritionRowProps {
  field: (typeof NUTRITION_FIELDS)[number];
  columns: NutritionColumn[];
}

function NutritionRow({ field, columns }: NutritionRowProps) {
  const cells = columns.map(({ label, values }) => ({ label, value: values[field.name] }));
  const cellDescriptions = cells.map(
    ({ label, value }) =>
      `${label}: ${value === null ? 'unknown' : formatAmount(value, field.unit)}`,
  );

  return (
    <TableRow
      label={field.label}
      accessibilityLabel={[field.label, ...cellDescriptions].join('. ')}
    >
      {cells.map(({ label, value }, index) => (
        <TableCell key={label}>
          <AppText variant="callout" weight={index === 0 ? 'semibold' : undefined}>
            {formatAmount(value, field.unit)}
          </AppText>
        </TableCell>
      ))}
    </TableRow>
  );
}

export function NutritionCard({ product }: { product: ProductResponse }) {
  const columns = getColumns(product);

  return (
    <Card title="Nutrition" className="gap-1 pb-1.5">
      <View>
        <TableHeader columnLabels={columns.map(({ label }) => label)} />
        {NUTRITION_FIELDS.map((field) => (
          <NutritionRow key={field.name} field={field} columns={columns} />
        ))}
      </View>
    </Card>
  );
}
