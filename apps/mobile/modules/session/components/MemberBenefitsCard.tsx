import Camera from 'lucide-react-native/icons/camera';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { RowsCard } from '@/shared/components/Card';
import { colorTokens } from '@/shared/constants/tokens';

const MEMBER_BENEFITS = [
  { Icon: ShoppingBasket, label: 'Keep a shopping list' },
  { Icon: ShieldCheck, label: 'Remember what you avoid' },
  { Icon: Star, label: 'Review your finds' },
  { Icon: Camera, label: 'Request missing products' },
];

export function MemberBenefitsCard() {
  return (
    <RowsCard>
      {MEMBER_BENEFITS.map(({ Icon, label }) => (
        <View key={label} className="min-h-12 flex-row items-center gap-3 py-2">
          <Icon size={20} color={colorTokens.brand.action} />
          <AppText variant="label" className="flex-1">
            {label}
          </AppText>
        </View>
      ))}
    </RowsCard>
  );
}
