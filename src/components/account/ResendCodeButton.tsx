import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, showToast, useErrorToast} from '../ui';

const RESEND_DELAY_SECONDS = 30;

interface Props {
  onResend: () => Promise<unknown>;
  onResent: () => void;
}

/** Counts down from its mount, which follows the first code, and again from each resend. */
export function ResendCodeButton({onResend, onResent}: Props): ReactElement {
  const {t} = useTranslation();
  const showError = useErrorToast();
  const [sentAt, setSentAt] = useState(Date.now);
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);
  const resend = useMutation({
    mutationFn: onResend,
    onError: showError,
    onSuccess: () => {
      setSentAt(Date.now());
      setSeconds(RESEND_DELAY_SECONDS);
      showToast({message: t('auth.code.resent')});
      onResent();
    },
  });

  useEffect(() => {
    // Timers stop while the user is in the mail app, so each tick reads the clock.
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - sentAt) / 1000);
      setSeconds(Math.max(RESEND_DELAY_SECONDS - elapsedSeconds, 0));
    }, 1000);
    return () => clearInterval(timer);
  }, [sentAt]);

  return (
    <Button
      variant="text"
      label={
        seconds > 0 ? t('auth.code.resendIn', {seconds}) : t('auth.code.resend')
      }
      isDisabled={seconds > 0}
      isLoading={resend.isPending}
      onPress={() => resend.mutate()}
    />
  );
}
