import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
} from 'react';
import {createFormatters, type Formatters} from './formatters';
import {useLanguage} from './useLanguage';

const FormattersContext = createContext(createFormatters('en', undefined));

interface Props {
  /** An IANA name. Defaults to the phone's time zone. */
  timeZone?: string;
  children: ReactNode;
}

export function FormattersProvider({timeZone, children}: Props): ReactElement {
  const language = useLanguage();
  const formatters = useMemo(
    () => createFormatters(language, timeZone),
    [language, timeZone],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

/** Returns formatters for the person's language and the current company's time zone. */
export function useFormatters(): Formatters {
  return useContext(FormattersContext);
}
