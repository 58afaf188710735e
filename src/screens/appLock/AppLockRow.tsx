import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast, SwitchRow} from '../../components/ui';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useSubjectValue} from '../../hooks/useSubjectValue';
import {useServices} from '../../services';
import {useSession} from '../../session/hooks';

export function AppLockRow(): ReactElement {
  const {t} = useTranslation();
  const {biometrics} = useServices();
  const {appLock} = useSession();
  const {isEnabled, isAppActive} = useSubjectValue(appLock.state);
  // It runs again on each return from the phone's settings.
  const {data: biometryKind, isPending} = useQuery({
    queryKey: ['biometryKind'],
    queryFn: () => biometrics.getEnrolledKind(),
    enabled: isAppActive,
    staleTime: 0,
  });
  const setEnabled = useExclusiveAction(async (value: boolean) => {
    const result = await appLock.setEnabled(value, {
      title: t('appLock.confirmPrompt'),
      cancelLabel: t('common.cancel'),
    });
    if (result === 'failed' || (result === 'unavailable' && value)) {
      showToast({message: t('appLock.failed'), tone: 'error'});
    }
  });

  const description = t(
    biometryKind
      ? `appLock.descriptions.${biometryKind}`
      : 'appLock.notEnrolled',
  );
  return (
    <SwitchRow
      icon="lock"
      title={t('appLock.title')}
      subtitle={isPending ? undefined : description}
      value={isEnabled}
      isDisabled={!biometryKind && !isEnabled}
      onChange={setEnabled}
    />
  );
}
