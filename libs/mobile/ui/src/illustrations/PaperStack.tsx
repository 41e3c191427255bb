import { spacing } from '@liasse/design-tokens';
import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '../theme/theme';

export interface PaperStackProps {
  size?: 'small' | 'medium' | 'large';
  /** A rendered first page, drawn over the front sheet. */
  frontImageUri?: string | null;
}

const frontPageWidths = { small: 78, medium: 112, large: 176 };
const A4_RATIO = 1.414;
/** The width of the whole stack, in front-page widths. */
const STACK_WIDTH_RATIO = 1.95;
const LINE_WIDTHS = [100, 90, 100, 60, 100, 90, 100, 60, 100, 90];

export function PaperStack({ size = 'medium', frontImageUri }: PaperStackProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const width = Math.min(
    frontPageWidths[size],
    (window.width - 2 * spacing.gutter) / STACK_WIDTH_RATIO,
    window.height / 4.6,
  );
  const backWidth = width * 0.92;

  function getBackPageStyle(direction: -1 | 1): ViewStyle {
    return {
      position: 'absolute',
      top: 0,
      transform: [{ translateX: direction * width * 0.41 }, { rotate: `${direction * 8.5}deg` }],
    };
  }

  return (
    <View
      aria-hidden
      style={[
        styles.stack,
        {
          width: width * STACK_WIDTH_RATIO,
          paddingTop: width * 0.02,
          marginVertical: width * 0.07,
        },
      ]}
    >
      <Page width={backWidth} headingColor={colors.accent} style={getBackPageStyle(-1)} />
      <Page width={backWidth} headingColor={colors.paperLine} style={getBackPageStyle(1)} />
      <Page width={width} headingColor={colors.brand} imageUri={frontImageUri} />
    </View>
  );
}

interface PageProps {
  width: number;
  headingColor: string;
  imageUri?: string | null;
  style?: ViewStyle;
}

function Page({ width, headingColor, imageUri, style }: PageProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const borderRadius = Math.max(5, width * 0.04);
  const lineHeight = Math.max(3, width * 0.024);
  const lineWidths = width < 100 ? LINE_WIDTHS.slice(0, 6) : LINE_WIDTHS;
  const pageStyle = {
    width,
    height: width * A4_RATIO,
    padding: width * 0.1,
    gap: Math.max(6, width * 0.042),
    borderRadius,
    boxShadow: `0 ${width * 0.05}px ${width * 0.16}px ${colors.shadow}`,
  };
  return (
    <View style={[styles.page, pageStyle, style]}>
      <View
        style={[
          styles.heading,
          { height: Math.max(8, width * 0.055), backgroundColor: headingColor },
        ]}
      />
      {lineWidths.map((lineWidth, index) => (
        <View key={index} style={[styles.line, { width: `${lineWidth}%`, height: lineHeight }]} />
      ))}
      {imageUri ? (
        <Image
          source={{ uri: imageUri }}
          resizeMode="cover"
          style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { alignSelf: 'center', alignItems: 'center' },
  page: { borderWidth: 1, borderColor: colors.paperLine, backgroundColor: colors.paper },
  heading: { width: '45%', marginBottom: 4, borderRadius: 2 },
  line: { borderRadius: 2, backgroundColor: colors.paperLine },
}));
