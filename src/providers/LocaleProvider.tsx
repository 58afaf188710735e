import type {ReactElement, ReactNode} from 'react';
import {observeCompany} from '../database/companies/queries';
import {useLiveQuery} from '../hooks/useLiveQuery';
import {FormattersProvider} from '../i18n';
import {useCurrentMembership, useOptionalSession} from '../session/hooks';
import {useAccountLanguage} from './LanguageProvider';

interface Props {
  children: ReactNode;
}

function AccountLocaleProvider({children}: Props): ReactElement {
  useAccountLanguage();
  const company = useLiveQuery(
    observeCompany,
    useCurrentMembership()?.companyId ?? '',
  );
  return (
    <FormattersProvider timeZone={company?.record.timeZone}>
      {children}
    </FormattersProvider>
  );
}

/** Applies the account's language and the current company's time zone, once signed in. */
export function LocaleProvider({children}: Props): ReactElement {
  const Provider = useOptionalSession()
    ? AccountLocaleProvider
    : FormattersProvider;
  return <Provider>{children}</Provider>;
}
