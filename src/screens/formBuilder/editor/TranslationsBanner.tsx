import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../../components/ui';
import {countMissingTranslations} from '../../../redux/formEditor/selectors';
import {useAppSelector} from '../../../redux/hooks';
import type {Language} from '../../../types';

interface Props {
  /** Counts only the texts that lack this language. */
  language?: Language;
}

export function TranslationsBanner({language}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(state =>
    countMissingTranslations(state, language),
  );
  if (count === 0) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="languages"
        tone="amber"
        title={t('formBuilder.publish.missingTranslations', {count})}
        subtitle={t('formBuilder.translations.fallback')}
        onPress={() => navigation.navigate('FormTranslations')}
      />
    </RowGroup>
  );
}
