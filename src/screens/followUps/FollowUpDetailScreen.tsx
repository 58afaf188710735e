import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {MissingRecordScreen} from '../../components/lists/MissingRecordScreen';
import {
  Banner,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../components/ui';
import {observeFollowUp} from '../../database/followUps/queries';
import {observeMemberNames} from '../../database/members/queries';
import {getFormTitle, joinLabels} from '../../forms/labels';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useLanguage} from '../../i18n';
import type {RootScreenProps} from '../../navigation/routes';
import {useCurrentCompanyId} from '../../session/hooks';
import {FindingCard} from './components/FindingCard';
import {FollowUpControls} from './components/FollowUpControls';
import {NoteComposer} from './components/NoteComposer';
import {Thread} from './components/Thread';
import {useNoteDraft} from './useNoteDraft';

export function FollowUpDetailScreen({
  route,
}: RootScreenProps<'FollowUpDetail'>): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const item = useLiveQuery(observeFollowUp, route.params.followUpId);
  const currentCompanyId = useCurrentCompanyId();
  const memberNames = useLiveQuery(
    observeMemberNames,
    item?.followUp.companyId ?? currentCompanyId,
  );
  const scrollView = useRef<ScrollView>(null);
  const isScrollPending = useRef(false);
  const noteDraft = useNoteDraft(route.params.followUpId, () => {
    isScrollPending.current = true;
  });
  if (!item || !memberNames) {
    return (
      <MissingRecordScreen
        title={t('followUps.title')}
        isLoading={item !== null}
      />
    );
  }

  function revealSentNote(): void {
    if (isScrollPending.current) {
      isScrollPending.current = false;
      scrollView.current?.scrollToEnd();
    }
  }

  const {followUp, source} = item;
  const subtitle = source
    ? joinLabels(
        getFormTitle(source.definition, language),
        source.visit.workOrder,
      )
    : undefined;
  return (
    <Screen
      header={<ScreenHeader title={t('followUps.title')} subtitle={subtitle} />}
      footer={<NoteComposer followUpId={followUp.id} noteDraft={noteDraft} />}>
      <ScreenScrollView ref={scrollView} onContentSizeChange={revealSentNote}>
        {followUp.isVoid && (
          <Banner tone="gray" icon="ban" message={t('followUps.voided')} />
        )}
        {source ? (
          <FindingCard
            followUp={followUp}
            source={source}
            authorName={memberNames.get(source.visit.userId)}
          />
        ) : (
          <Banner tone="amber" message={t('followUps.visitPending')} />
        )}
        {/* Photos of the fix would otherwise stay on the phone, behind a closed follow-up. */}
        <FollowUpControls
          followUp={followUp}
          memberNames={memberNames}
          onClosed={noteDraft.sendNote}
        />
        <Thread followUp={followUp} memberNames={memberNames} />
      </ScreenScrollView>
    </Screen>
  );
}
