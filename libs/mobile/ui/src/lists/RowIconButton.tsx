import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, type IconButtonProps } from '../buttons/IconButton';

/** An `IconButton` for a row's `trailingAction`, with its glyph aligned to the row's padding. */
export function RowIconButton(props: Omit<IconButtonProps, 'style'>): ReactElement {
  return <IconButton color="textMuted" size={20} {...props} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { marginRight: -14 } });
