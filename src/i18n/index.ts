export {
  createFormatters,
  type Formatters,
  type Instant,
  LOCALES,
} from './formatters';
export {FormattersProvider, useFormatters} from './FormattersProvider';
export {i18n, type TranslationKey} from './instance';
export {useErrorMessage} from './useErrorMessage';
export {useLanguage} from './useLanguage';
export {useValidationMessage} from './useValidationMessage';
