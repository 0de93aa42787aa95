import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { shadows } from '../../theme/metrics';
import { coverDimensions, type CoverSize } from './coverDimensions';
import { GeneratedCover } from './GeneratedCover';
import { useCoverSource } from './useCoverSource';

interface CoverProps {
  titleId: string;
  title: string;
  authors?: readonly string[];
  /** A path on our server. */
  coverUrl: string | null;
  size?: CoverSize;
}

/** A decorative cover. The generated one shows while the image loads, and if there is none. */
export function Cover({ titleId, title, authors, coverUrl, size = 'row' }: CoverProps) {
  const source = useCoverSource(coverUrl);
  const { width, height, radius } = coverDimensions[size];

  return (
    <View aria-hidden style={[styles.frame, { width, height, borderRadius: radius }]}>
      <GeneratedCover titleId={titleId} title={title} author={authors?.[0]} size={size} />
      {source && (
        <Image
          source={source}
          recyclingKey={titleId}
          transition={150}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', boxShadow: shadows.cover },
});
