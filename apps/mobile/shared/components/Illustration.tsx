import { SvgXml } from 'react-native-svg';

/** An icon module of `@iconify-icons/fluent-emoji-flat`; all of them use a 32-unit view box. */
export interface IllustrationSource {
  body: string;
}

export function Illustration({ source, size }: { source: IllustrationSource; size: number }) {
  return (
    <SvgXml
      aria-hidden
      xml={`<svg viewBox="0 0 32 32">${source.body}</svg>`}
      width={size}
      height={size}
    />
  );
}
