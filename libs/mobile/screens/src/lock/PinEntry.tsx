import { PIN_LENGTH, useErrorMessage, useTranslation } from '@liasse/core';
import {
  Heading,
  Keypad,
  Logo,
  MAX_PINNED_FONT_SCALE,
  PinDots,
  Stack,
  Text,
  useAnnouncement,
  type IconAction,
} from '@liasse/ui';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

export interface PinEntryProps {
  title: string;
  subtitle?: string;
  /** Shown until the next digit is typed. */
  error?: string;
  disabled?: boolean;
  extraAction?: IconAction;
  /** The digits are cleared once it settles. */
  onSubmit: (pin: string) => Promise<void>;
  /** Drawn under the keypad. */
  children?: ReactNode;
}

const SHORT_WINDOW_HEIGHT = 720;

export function PinEntry(props: PinEntryProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < SHORT_WINDOW_HEIGHT;
  const [digits, setDigits] = useState('');
  const [submitError, setSubmitError] = useState<string>();
  const error = digits === '' ? (submitError ?? props.error) : undefined;
  // A disabled keypad's message is a countdown, which must not be spoken every second.
  useAnnouncement(props.disabled ? undefined : error);

  function addDigit(digit: string): void {
    if (digits.length === PIN_LENGTH) return;
    const pin = digits + digit;
    setDigits(pin);
    setSubmitError(undefined);
    if (pin.length < PIN_LENGTH) return;
    props
      .onSubmit(pin)
      .catch((cause: unknown) => setSubmitError(getErrorMessage(cause)))
      .finally(() => setDigits(''));
  }

  return (
    <Stack fill justify="center" gap={isShort ? 'sm' : 'lg'}>
      <Stack gap={isShort ? 'xs' : 'sm'} style={!isShort && styles.header}>
        {!isShort && (
          <Stack align="center">
            <Logo size={64} />
          </Stack>
        )}
        <Heading level={1} align="center" style={!isShort && styles.title}>
          {props.title}
        </Heading>
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {props.subtitle}
        </Text>
      </Stack>
      <Stack gap="sm">
        <PinDots
          filledCount={digits.length}
          error={Boolean(error)}
          label={t('lock.digitCount', { enteredCount: digits.length, length: PIN_LENGTH })}
        />
        <Text
          variant="caption"
          weight="medium"
          color="error"
          align="center"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.error}
        >
          {error}
        </Text>
      </Stack>
      <Keypad
        onDigit={addDigit}
        onDelete={() => setDigits(digits.length < PIN_LENGTH ? digits.slice(0, -1) : digits)}
        deleteLabel={t('lock.deleteDigit')}
        extraAction={props.extraAction}
        disabled={props.disabled}
      />
      <Stack style={styles.footer}>{props.children}</Stack>
    </Stack>
  );
}

// The minimum heights keep the keypad still when a message or a button appears.
const styles = StyleSheet.create({
  header: { paddingBottom: 12 },
  title: { paddingTop: 12 },
  error: { minHeight: 24 },
  footer: { minHeight: 52 },
});
