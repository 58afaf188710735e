import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  ConfirmDialog,
  ErrorBanner,
  type OverlayProps,
} from '../../../components/ui';
import {useSessionManager} from '../../../session/hooks';
import {useUnsentWorkTitle} from '../useUnsentWorkTitle';

export function SignOutDialog(overlayProps: OverlayProps): ReactElement {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const unsentWorkTitle = useUnsentWorkTitle();
  const signOut = useMutation({mutationFn: () => sessionManager.signOut()});
  return (
    <ConfirmDialog
      {...overlayProps}
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t('settings.signOut.action')}
      isDestructive={Boolean(unsentWorkTitle)}
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate()}>
      {unsentWorkTitle ? (
        <Banner
          tone="amber"
          icon="cloudUpload"
          title={unsentWorkTitle}
          message={t('settings.signOut.unsentMessage')}
        />
      ) : null}
      <ErrorBanner error={signOut.error} />
    </ConfirmDialog>
  );
}
