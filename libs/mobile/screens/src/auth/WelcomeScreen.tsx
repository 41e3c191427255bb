import { useSessionState, useTranslation } from '@liasse/core';
import { Button, Heading, Logo, Notice, PaperStack, Screen, Stack, Text } from '@liasse/ui';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { AuthScreenProps } from './routes';
import { useSignInLink } from './useSignInLink';

const SHORT_WINDOW_HEIGHT = 760;

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const session = useSessionState();
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < SHORT_WINDOW_HEIGHT;
  const reason = session.status === 'signed_out' ? session.reason : null;
  const notice = reason && reason !== 'requested' ? t(`auth.signedOut.${reason}`) : null;

  // Welcome stays mounted under the other screens, so it handles the link for them.
  useSignInLink(() => {
    const isCheckingEmail = navigation.getState().routes.at(-1)?.name === 'CheckEmail';
    if (!isCheckingEmail) navigation.navigate('SignIn', undefined, { pop: true });
  });

  return (
    <Screen>
      <Stack direction="row" style={styles.brand}>
        <Logo />
        <Text variant="title" allowFontScaling={false} style={styles.name}>
          Liasse
        </Text>
      </Stack>
      <Stack fill align="center" justify="center">
        <PaperStack size={isShort ? 'small' : 'large'} />
      </Stack>
      <Stack gap="sm" style={!isShort && !notice && styles.pitch}>
        <Heading level={1} variant="display">
          {t('auth.welcome.title')}
        </Heading>
        {!notice && <Text color="textMuted">{t('auth.welcome.message')}</Text>}
      </Stack>
      {notice && <Notice tone="warning" icon="lock" message={notice} />}
      <Stack>
        <Button
          variant={notice ? 'secondary' : 'primary'}
          label={t('auth.signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant={notice ? 'primary' : 'secondary'}
          label={t('auth.signIn.title')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: 12 },
  name: { fontSize: 24, lineHeight: 30 },
  pitch: { paddingBottom: 56 },
});
