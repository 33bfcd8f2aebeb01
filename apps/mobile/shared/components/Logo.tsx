import { Image } from 'expo-image';

export function Logo({ size }: { size: number }) {
  return (
    <Image
      accessible={false}
      source={require('@/assets/splash-icon.png') as number}
      style={{ width: size, height: size }}
    />
  );
}
