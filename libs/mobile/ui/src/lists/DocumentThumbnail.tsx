import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { useTileColors, type TileColorProps } from '../icons/tile';
import { createThemedStyles } from '../theme/theme';

export interface DocumentThumbnailProps extends TileColorProps {
  uri?: string | null;
  /** Shown until `uri` has loaded, and in the `missing` variant. */
  icon?: IconName;
  /** A dashed outline, in the warning tone unless `tone` is given. */
  missing?: boolean;
  width?: number;
}

export function DocumentThumbnail({
  uri,
  icon = 'file-text',
  missing = false,
  width = 36,
  tone,
  ...colorProps
}: DocumentThumbnailProps): ReactElement {
  const styles = useStyles();
  const { foreground, background } = useTileColors({
    ...colorProps,
    tone: tone ?? (missing ? 'warning' : undefined),
  });
  // A URI rather than a flag, because list cells are recycled across documents.
  const [loadedUri, setLoadedUri] = useState<string>();
  return (
    <View
      aria-hidden
      style={[
        styles.page,
        { width, height: (width * 4) / 3 },
        missing ? [styles.missing, { borderColor: foreground }] : { backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={width / 2} tint={foreground} />
      {uri && !missing ? (
        <Image
          source={{ uri }}
          resizeMode="cover"
          onLoad={() => setLoadedUri(uri)}
          style={[StyleSheet.absoluteFill, styles.image, loadedUri !== uri && styles.transparent]}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
  missing: { borderWidth: 1, borderStyle: 'dashed' },
  image: {
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.paperLine,
    backgroundColor: colors.paper,
  },
  transparent: { opacity: 0 },
}));
