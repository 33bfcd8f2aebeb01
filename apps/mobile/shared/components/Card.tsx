import { Children, type PropsWithChildren } from 'react';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';

import { mergeClassNames } from '@/shared/lib/mergeClassNames';

import { AppText } from './AppText';

const CARD_CLASS_NAME = 'gap-2 rounded-card border border-line-subtle bg-card p-3.5';

export function Card({ title, className, children, ...viewProps }: ViewProps & { title?: string }) {
  return (
    <View className={mergeClassNames(CARD_CLASS_NAME, className)} {...viewProps}>
      {title !== undefined && <AppText variant="heading">{title}</AppText>}
      {children}
    </View>
  );
}

export function PressableCard({ className, ...pressableProps }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={mergeClassNames(CARD_CLASS_NAME, 'p-3 active:opacity-70', className)}
      {...pressableProps}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-line-subtle" />;
}

/** A card with a divider between its children. */
export function RowsCard({ children }: PropsWithChildren) {
  return (
    <Card className="gap-0 py-0">
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
