import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { coverOverlays } from '../../theme/coverColors';
import { AppText } from '../text/AppText';
import { getCoverGradient, getMotifStyles } from './coverDesign';
import { coverDimensions, type CoverSize } from './coverDimensions';
import {
  COVER_LINE_HEIGHT_RATIO,
  type CoverTextLayout,
  getInitial,
  layOutCoverText,
} from './coverText';

const MIN_FONT_SIZE = 6;
const MIN_WIDTH_WITH_AUTHOR = 100;

interface GeneratedCoverProps {
  titleId: string;
  title: string;
  author?: string;
  size: CoverSize;
}

export const GeneratedCover = memo(function GeneratedCover({
  titleId,
  title,
  author,
  size,
}: GeneratedCoverProps) {
  const { width, height } = coverDimensions[size];
  const padding = {
    paddingLeft: width * 0.14,
    paddingRight: width * 0.05,
    paddingVertical: width * 0.1,
  };
  const textWidth = width - padding.paddingLeft - padding.paddingRight;
  const titleLayout = layOutCoverText(title, {
    width: textWidth,
    height: height * 0.56,
    maxFontSize: Math.round(width * 0.15),
    minFontSize: Math.max(MIN_FONT_SIZE, width * 0.075),
  });
  const initialLayout = { fontSize: Math.round(width * 0.5), lines: [getInitial(title)] };
  const authorLayout =
    author && width >= MIN_WIDTH_WITH_AUTHOR
      ? layOutCoverText(author, {
          width: textWidth,
          height: height * 0.16,
          maxFontSize: Math.round(width * 0.085),
          minFontSize: 8,
        })
      : null;

  return (
    <LinearGradient
      colors={getCoverGradient(titleId)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.cover, padding]}
    >
      {getMotifStyles(titleId, width).map((style, index) => (
        <View key={index} style={style} />
      ))}
      <View style={[styles.spine, { width: width * 0.07 }]} />
      <CoverLines layout={titleLayout ?? initialLayout} fontWeight="800" />
      {authorLayout && <CoverLines layout={authorLayout} fontWeight="600" />}
    </LinearGradient>
  );
});

function CoverLines({
  layout,
  fontWeight,
}: {
  layout: CoverTextLayout;
  fontWeight: TextStyle['fontWeight'];
}) {
  const { fontSize, lines } = layout;
  return (
    <AppText
      color="onGradient"
      allowFontScaling={false}
      style={[
        styles.lines,
        { fontSize, fontWeight, lineHeight: fontSize * COVER_LINE_HEIGHT_RATIO },
      ]}
    >
      {lines.join('\n')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, justifyContent: 'space-between' },
  spine: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: coverOverlays.spine },
  // Wider than the cover, so that the platform never adds a line break of its own.
  lines: { width: '200%' },
});
