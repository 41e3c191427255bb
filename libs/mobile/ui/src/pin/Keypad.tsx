import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { IconAction } from '../buttons/action';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import { useHaptics } from '../theme/haptics';
import { createThemedStyles } from '../theme/theme';

export interface KeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  deleteLabel: string;
  /** The bottom-left key, for biometric unlock. */
  extraAction?: IconAction;
  disabled?: boolean;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const SHORT_WINDOW_HEIGHT = 720;

export function Keypad({
  onDigit,
  onDelete,
  deleteLabel,
  extraAction,
  disabled,
}: KeypadProps): ReactElement {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const keySize = isShort ? { width: 60, height: 60 } : { width: 76, height: 76 };

  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={disabled}
        onPress={() => {
          playHaptic?.('selection');
          onDigit(digit);
        }}
        style={[styles.digitKey, keySize]}
      >
        <Text weight="medium" maxFontSizeMultiplier={1.3} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={{ gap: isShort ? 8 : 14 }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {extraAction ? (
          <IconButton
            {...extraAction}
            color="primary"
            size={28}
            disabled={disabled}
            style={keySize}
          />
        ) : (
          <View style={keySize} />
        )}
        {renderDigit('0')}
        <IconButton
          icon="delete"
          label={deleteLabel}
          onPress={onDelete}
          size={26}
          disabled={disabled}
          style={keySize}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 26 },
  digitKey: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
  digit: { fontSize: 28, lineHeight: 34 },
}));
