import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  List,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SearchField,
} from '../../components/ui';
import {normalizeSearchText} from '../../database/searchText';
import {getFormDescription, getFormTitle} from '../../forms/labels';
import {useLanguage} from '../../i18n';
import type {RootScreenProps} from '../../navigation/routes';
import {useMembership} from '../../session/hooks';
import {NoForms} from './components/NoForms';
import {describeFormLength} from './formLength';
import {useStartableForms} from './useStartableForms';
import {useStartVisit} from './useStartVisit';

const MAX_FORMS_WITHOUT_SEARCH = 8;

export function ChooseFormScreen({
  route,
}: RootScreenProps<'ChooseForm'>): ReactElement {
  const {request} = route.params;
  const {t} = useTranslation();
  const language = useLanguage();
  const companyName = useMembership(request.companyId)?.companyName;
  const forms = useStartableForms(request.companyId);
  const startVisit = useStartVisit('replace');
  const [text, setText] = useState('');
  const matches = forms?.filter(({definition}) =>
    normalizeSearchText(getFormTitle(definition, language)).includes(
      normalizeSearchText(text),
    ),
  );

  return (
    <Screen
      header={
        <ScreenHeader
          leading="close"
          title={t('startVisit.forms.title')}
          subtitle={companyName}
        />
      }>
      {forms?.length === 0 ? (
        <ScreenScrollView>
          <NoForms companyId={request.companyId} />
        </ScreenScrollView>
      ) : (
        <List
          items={matches}
          keyExtractor={form => form.id}
          header={
            forms &&
            forms.length > MAX_FORMS_WITHOUT_SEARCH && (
              <SearchField
                label={t('startVisit.forms.search')}
                value={text}
                onChangeText={setText}
              />
            )
          }
          isFiltered
          onClearFilters={() => setText('')}
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item: {id, definition}}) => (
            <RowGroup>
              <ListRow
                icon={definition.icon}
                tone={definition.tone}
                title={getFormTitle(definition, language)}
                subtitle={
                  getFormDescription(definition, language) ||
                  describeFormLength(t, definition)
                }
                onPress={() => startVisit({...request, formId: id})}
              />
            </RowGroup>
          )}
        />
      )}
    </Screen>
  );
}
