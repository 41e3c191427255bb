import { useLockState, type LockState } from '@liasse/core';
import { createThemedStyles, Logo, SheetHost } from '@liasse/ui';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { BiometricsOfferScreen } from './BiometricsOfferScreen';
import { LockScreen } from './LockScreen';
import { PinSetupScreen } from './PinSetupScreen';

const GATE_SCREENS = {
  pin_setup: PinSetupScreen,
  biometrics_offer: BiometricsOfferScreen,
  locked: LockScreen,
} satisfies Record<Exclude<LockState['status'], 'unlocked'>, unknown>;

/** Mounts `children` at the first unlock. Later locks only hide them, so that nothing is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { status, isCovered } = useLockState();
  const GateScreen = status === 'unlocked' ? null : GATE_SCREENS[status];
  const isGated = GateScreen !== null;
  const [hasUnlocked, setHasUnlocked] = useState(false);
  if (!isGated && !hasUnlocked) setHasUnlocked(true);

  useEffect(() => {
    if (!isGated) return undefined;
    Keyboard.dismiss();
    // Android's back button would otherwise reach the hidden navigator.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isGated]);

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isGated}
        style={[styles.fill, isGated && styles.hidden]}
      >
        {hasUnlocked && children}
      </View>
      {GateScreen && (
        <View style={StyleSheet.absoluteFill}>
          <SheetHost>
            <GateScreen />
          </SheetHost>
        </View>
      )}
      {isCovered && !isGated && (
        <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
          <Logo size={88} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
