import { usePageUri, type ScanPage } from '@liasse/features';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

interface PageImageProps {
  page: ScanPage;
  width: number;
  height: number;
}

/** Fits the whole page, as rotated, in a box of `width` by `height`. */
export function PageImage({ page, width, height }: PageImageProps): ReactElement {
  const uri = usePageUri(page);
  const isSideways = page.rotation % 180 !== 0;
  return (
    <View aria-hidden style={[styles.box, { width, height }]}>
      {uri && (
        <Image
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise decode each page at the camera's resolution.
          resizeMethod="resize"
          style={{
            width: isSideways ? height : width,
            height: isSideways ? width : height,
            transform: [{ rotate: `${page.rotation}deg` }],
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
