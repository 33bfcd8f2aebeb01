import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { colorTokens } from '@/shared/constants/tokens';
import type { AdditiveResponse, ProductResponse } from '@/shared/lib/generated';

const E_NUMBER_PATTERN = /^E\d/;

function AdditiveRow({ additive: { code, name, concern } }: { additive: AdditiveResponse }) {
  return (
    <View accessible className="flex-row gap-3">
      <FlaskConical size={20} color={colorTokens.amber.text} />
      <View className="flex-1">
        <AppText variant="callout" weight="semibold">
          {E_NUMBER_PATTERN.test(code) ? `${name} (${code})` : name}
        </AppText>
        <AppText variant="callout" color="secondary">
          {concern}
        </AppText>
      </View>
    </View>
  );
}

export function AdditivesCard({ product }: { product: ProductResponse }) {
  return (
    <Card title="Additives to know about">
      {product.additives.map((additive) => (
        <AdditiveRow key={additive.code} additive={additive} />
      ))}
      {product.additives.length === 0 && (
        <AppText variant="callout" color="secondary">
          {product.hasAllergenData
            ? 'We found none of the additives that we watch for.'
            : 'We can’t tell without a full ingredient list.'}
        </AppText>
      )}
    </Card>
  );
}
