import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PhotoGrid} from '../../../components/photos/PhotoGrid';
import {
  ChipTabs,
  EmptyState,
  List,
  type Option,
  Screen,
  ScreenHeader,
} from '../../../components/ui';
import {getFormTitle, joinLabels} from '../../../forms/labels';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {useLanguage} from '../../../i18n';
import type {VisitTab} from '../routes';
import {useVisitActions} from '../useVisitActions';
import type {VisitView} from '../visitView';
import {useAnswerBlocks} from './answers/useAnswerBlocks';
import {FileList} from './FileList';
import {VisitHistory} from './history/VisitHistory';
import {SummaryCard} from './SummaryCard';
import {VisitFooter} from './VisitFooter';
import {VisitMenu} from './VisitMenu';
import {VisitNotices} from './VisitNotices';

interface Props {
  view: VisitView;
  tab: VisitTab;
  onSelectTab: (tab: VisitTab) => void;
}

export function VisitDetail({view, tab, onSelectTab}: Props): ReactElement {
  const {t} = useTranslation();
  const {visit, definition, customer, site} = view;
  const {content, receivedMediaIds} = visit.record;
  const title = getFormTitle(definition, useLanguage());
  const refreshProps = useSyncRefresh();
  const actions = useVisitActions(visit);
  const answerBlocks = useAnswerBlocks(view);

  function buildTabOption(value: VisitTab, count = 0): Option<VisitTab> {
    const label = t(`visits.tabs.${value}`);
    return {value, label: count > 0 ? `${label} ${count}` : label};
  }

  const blocksByTab: Record<VisitTab, ReactElement[]> = {
    answers: answerBlocks,
    photos: [
      content.photos.length > 0 ? (
        <PhotoGrid
          key="photos"
          title={title}
          photos={content.photos}
          receivedMediaIds={receivedMediaIds}
        />
      ) : (
        <EmptyState
          key="photos"
          icon="images"
          tone="gray"
          title={t('visits.photos.emptyTitle')}
          message={
            actions.canEdit ? t('visits.photos.emptyMessage') : undefined
          }
        />
      ),
    ],
    files: [<FileList key="files" view={view} actions={actions} />],
    history: [<VisitHistory key="history" view={view} />],
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={joinLabels(customer?.record.name, site?.record.name)}
          right={
            <VisitMenu
              view={view}
              actions={actions}
              onAttach={() => onSelectTab('files')}
            />
          }
        />
      }
      footer={<VisitFooter view={view} canEdit={actions.canEdit} />}>
      <List
        {...refreshProps}
        items={blocksByTab[tab]}
        renderItem={({item}) => item}
        keyExtractor={block => String(block.key)}
        // By default the list would scroll to keep a new notice out of view.
        maintainVisibleContentPosition={{disabled: true}}
        header={
          <>
            <VisitNotices visit={visit} actions={actions} />
            <SummaryCard view={view} />
            <ChipTabs
              label={t('visits.tabs.label')}
              options={[
                buildTabOption('answers'),
                buildTabOption('photos', content.photos.length),
                buildTabOption('files', content.attachments.length),
                buildTabOption('history'),
              ]}
              value={tab}
              onChange={onSelectTab}
            />
          </>
        }
      />
    </Screen>
  );
}
