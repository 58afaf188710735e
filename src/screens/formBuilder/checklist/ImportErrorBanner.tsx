import type {ReactElement} from 'react';
import {Banner, ErrorBanner} from '../../../components/ui';
import {useImportErrorMessage} from './useImportErrorMessage';

export function ImportErrorBanner({error}: {error: unknown}): ReactElement {
  const message = useImportErrorMessage(error);
  return message ? (
    <Banner tone="red" message={message} />
  ) : (
    <ErrorBanner error={error} />
  );
}
