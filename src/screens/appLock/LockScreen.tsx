import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  Column,
  ErrorBanner,
  Logo,
  Screen,
  Text,
} from '../../components/ui';
import type {AppLockState} from '../../session/AppLock';
import {
  useSession,
  useSessionManager,
  useSyncStatus,
} from '../../session/hooks';
import {colors, spacing} from '../../theme';

interface Props {
  state: AppLockState;
}

/** Shows only the logo unless `state.isLocked`. */
export function LockScreen({
  state: {isLocked, isAppActive, shouldPrompt},
}: Props): ReactElement {
  const {t} = useTranslation();
  const {appLock} = useSession();
  const sessionManager = useSessionManager();
  const {isOnline} = useSyncStatus();
  const signOut = useMutation({mutationFn: sessionManager.signOut});
  const {
    mutate: unlockApp,
    data: result,
    isPending,
  } = useMutation({
    mutationFn: () =>
      appLock.verifyOwner({
        title: t('appLock.unlockPrompt'),
        cancelLabel: t('common.cancel'),
      }),
  });

  useEffect(() => {
    if (shouldPrompt && isAppActive) {
      // The keyboard has a window of its own, and would keep typing into the covered screen.
      Keyboard.dismiss();
      unlockApp();
    }
  }, [shouldPrompt, isAppActive, unlockApp]);

  const actions = (
    <Column gap="sm" isFlexible>
      {result === 'failed' && (
        <Banner tone="amber" message={t('appLock.failed')} />
      )}
      <ErrorBanner error={signOut.error} />
      <Button
        icon="lock"
        label={t('appLock.unlock')}
        isLoading={isPending}
        onPress={unlockApp}
      />
      {/* Without signal, nobody could sign in again. */}
      {isOnline && result && (
        <Button
          variant="text"
          label={t('appLock.usePassword')}
          onPress={signOut.mutate}
        />
      )}
    </Column>
  );
  return (
    <Screen footer={isLocked && actions}>
      <Column gap="lg" align="center" isFlexible style={styles.content}>
        <Logo size={88} />
        {isLocked && (
          <Column gap="xs">
            <Text role="heading" variant="page" align="center">
              {t('appLock.lockedTitle')}
            </Text>
            <Text color={colors.textSecondary} align="center">
              {t('appLock.lockedMessage')}
            </Text>
          </Column>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center', padding: spacing.xxl},
});
