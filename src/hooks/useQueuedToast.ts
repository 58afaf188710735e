import {useTranslation} from 'react-i18next';
import {showToast} from '../components/ui';
import {useServices} from '../services';

/** Returns a function that confirms a queued change, or says that it waits for signal. */
export function useQueuedToast(): (message: string) => void {
  const {t} = useTranslation();
  const {connectivity} = useServices();
  return message =>
    showToast(
      connectivity.isOnline()
        ? {message}
        : {message: t('members.sendsLater'), tone: 'info'},
    );
}
