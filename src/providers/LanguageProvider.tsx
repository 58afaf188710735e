import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {i18n, selectLanguage} from '../i18n';
import {useServices} from '../services';
import {useAccount, useSession} from '../session/hooks';
import type {Language} from '../types';

const STORAGE_KEY = 'language';

/** A language picked while signed out, which the next account to sign in adopts. */
const PendingLanguageContext = createContext<RefObject<Language | null>>({
  current: null,
});

function applyLanguage(language: Language): void {
  void i18n.changeLanguage(language);
  // A failed write only changes the language of the next signed-out start.
  AsyncStorage.setItem(STORAGE_KEY, language).catch(() => undefined);
}

/** Starts in the language last used on this phone, or else the phone's own. */
export function LanguageProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {locale} = useServices();
  const pendingLanguage = useRef<Language | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    async function restoreLanguage(): Promise<void> {
      const storedCode = await AsyncStorage.getItem(STORAGE_KEY).catch(
        () => null,
      );
      await i18n.changeLanguage(
        selectLanguage([storedCode, ...locale.getLanguageCodes()]),
      );
      setIsRestored(true);
    }
    void restoreLanguage();
  }, [locale]);

  return (
    <PendingLanguageContext value={pendingLanguage}>
      {isRestored && children}
    </PendingLanguageContext>
  );
}

/** Returns a function that changes the language before sign-in. */
export function useSignedOutLanguageChange(): (language: Language) => void {
  const pendingLanguage = useContext(PendingLanguageContext);
  return language => {
    pendingLanguage.current = language;
    applyLanguage(language);
  };
}

/** Keeps the app in the signed-in account's language. */
export function useAccountLanguage(): void {
  const session = useSession();
  const {language} = useAccount().user;
  const pendingLanguage = useContext(PendingLanguageContext);

  useLayoutEffect(() => {
    const pickedLanguage = pendingLanguage.current ?? language;
    pendingLanguage.current = null;
    applyLanguage(pickedLanguage);
    if (pickedLanguage !== language) {
      void session.setLanguage(pickedLanguage);
    }
  }, [language, pendingLanguage, session]);
}
