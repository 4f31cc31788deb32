import { base64 } from '@scure/base';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

export type PictureProps = {
  jpeg: Uint8Array;
  label: string;
  fit: 'cover' | 'contain';
  /** It has no size of its own. */
  style: StyleProp<ImageStyle>;
};

/** Shows a decrypted photo straight from memory. By default the library would cache it on disk. */
export function Picture({ jpeg, label, fit, style }: PictureProps) {
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${base64.encode(jpeg)}` }), [jpeg]);
  return (
    <Image
      accessible
      role="img"
      accessibilityLabel={label}
      source={source}
      cachePolicy="none"
      contentFit={fit}
      style={style}
    />
  );
}
