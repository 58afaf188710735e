import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  List,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  SectionHeader,
  showToast,
  Text,
} from '../../components/ui';
import {
  getNextVersion,
  hasVersionConflict,
} from '../../database/formDrafts/queries';
import {publishFormDraft} from '../../database/formDrafts/writes';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import type {RootScreenProps} from '../../navigation/routes';
import {selectIsOnline} from '../../redux/connectivity/slice';
import {
  selectChanges,
  selectEditor,
  selectErrors,
} from '../../redux/formEditor/selectors';
import {draftQueued} from '../../redux/formEditor/slice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {useSession} from '../../session/hooks';
import {colors, spacing} from '../../theme';
import {ChangeRow, getChangeKey} from './components/ChangeRow';
import {getFormName, summarizeSize, useWording} from './descriptions';
import {ErrorList} from './editor/ErrorList';
import {usePublishBlocker} from './editor/hooks';
import {PublicationBanner} from './editor/PublicationBanner';
import {TranslationsBanner} from './editor/TranslationsBanner';
import {EditorSheets} from './sheets/EditorSheets';

export function PublishFormScreen({
  navigation,
}: RootScreenProps<'PublishForm'>): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const session = useSession();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const {draft, publication} = useAppSelector(selectEditor);
  const changes = useAppSelector(selectChanges);
  const errorCount = useAppSelector(selectErrors).length;
  const blockedReason = usePublishBlocker();
  const baseVersion = publication.baseVersion?.version ?? 0;
  const version = getNextVersion(publication);
  const {definition} = draft;
  const disabledLabel =
    blockedReason ||
    (hasVersionConflict(publication) &&
      t('formBuilder.conflict.combineFirst')) ||
    (errorCount > 0 &&
      t('formBuilder.publish.errorCount', {count: errorCount}));

  const publishDraft = useExclusiveAction(async () => {
    dispatch(
      draftQueued(await publishFormDraft(session, {...draft, baseVersion})),
    );
    showToast({
      message: t(`formBuilder.publish.${isOnline ? 'sending' : 'queued'}`, {
        version,
      }),
      tone: 'info',
    });
    navigation.popTo('Forms');
  });

  return (
    <Screen
      header={<ScreenHeader title={t('formBuilder.publish.open', {version})} />}
      footer={
        <Button
          isFlexible
          isDisabled={Boolean(disabledLabel)}
          label={disabledLabel || t('formBuilder.publish.confirm')}
          onPress={publishDraft}
        />
      }>
      <List
        items={changes}
        keyExtractor={getChangeKey}
        renderItem={({item}) => <ChangeRow change={item} />}
        header={
          <>
            <PublicationBanner />
            <RowGroup>
              <ListRow
                icon={definition.icon}
                tone={definition.tone}
                title={getFormName(wording, definition)}
                subtitle={summarizeSize(t, definition.steps)}
              />
              <Text color={colors.textSecondary} style={styles.effect}>
                {t(
                  `formBuilder.publish.${version > 1 ? 'nextVersion' : 'firstVersion'}`,
                )}
              </Text>
            </RowGroup>
            <ErrorList />
            {errorCount === 0 && <TranslationsBanner />}
            {changes.length > 0 && (
              <SectionHeader
                title={t('formBuilder.publish.changesSince', {
                  version: baseVersion,
                })}
              />
            )}
          </>
        }
      />
      <EditorSheets />
    </Screen>
  );
}

const styles = StyleSheet.create({
  effect: {paddingVertical: spacing.md},
});
