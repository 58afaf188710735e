import type {ReactElement} from 'react';
import {
  List,
  ListRow,
  Pill,
  RowGroup,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import {observeFormVersions} from '../../database/forms/queries';
import {observeMemberNames} from '../../database/members/queries';
import {joinLabels} from '../../forms/labels';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useFormatters} from '../../i18n';
import type {RootScreenProps} from '../../navigation/routes';
import {selectEditor} from '../../redux/formEditor/selectors';
import {useAppSelector} from '../../redux/hooks';
import {getFormName, useWording} from './descriptions';

export function FormVersionsScreen({
  navigation,
}: RootScreenProps<'FormVersions'>): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const {formatDateTime} = useFormatters();
  const {draft, publication} = useAppSelector(selectEditor);
  const versions = useLiveQuery(observeFormVersions, draft.id);
  const memberNames = useLiveQuery(observeMemberNames, draft.companyId);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('formBuilder.versions.title')}
          subtitle={getFormName(wording, draft.definition)}
        />
      }>
      <List
        items={memberNames && versions}
        keyExtractor={({id}) => id}
        renderItem={({item: {id, version, record}}) => (
          <RowGroup>
            <ListRow
              title={t('formBuilder.version', {version})}
              subtitle={joinLabels(
                formatDateTime(record.publishedAt),
                memberNames?.get(record.publishedBy),
              )}
              badge={
                id === publication.currentVersion?.id && (
                  <Pill
                    tone="green"
                    label={t('formBuilder.versions.current')}
                  />
                )
              }
              onPress={() => navigation.navigate('FormVersion', {version})}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
