import {useTranslation} from 'react-i18next';

/** Translates a validation rule's message. One that is not a translation key is returned as it is. */
export function useValidationMessage(
  messageKey: string | undefined,
): string | undefined {
  const {t} = useTranslation();
  return messageKey && t(messageKey, {defaultValue: messageKey});
}
