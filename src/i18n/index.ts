export {createFormatters, type Formatters, LOCALES} from './formatters';
export {FormattersProvider, useFormatters} from './FormattersProvider';
export {i18n, type TranslationKey} from './instance';
export {LANGUAGE_OPTIONS, selectLanguage} from './languages';
export {getErrorKey, useErrorMessage} from './useErrorMessage';
export {useLanguage} from './useLanguage';
export {useValidationMessage} from './useValidationMessage';
