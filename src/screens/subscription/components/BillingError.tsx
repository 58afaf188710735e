import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../../api/errors';
import {Banner, ErrorBanner} from '../../../components/ui';

interface Props {
  error: unknown;
}

/** Billing checks no role, so `forbidden` means that it refused the request. */
export function BillingError({error}: Props): ReactElement {
  const {t} = useTranslation();
  return getErrorCode(error) === 'forbidden' ? (
    <Banner tone="red" message={t('subscription.refused')} />
  ) : (
    <ErrorBanner error={error} />
  );
}
