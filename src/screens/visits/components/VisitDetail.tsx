import type {FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useReducedMotion} from 'react-native-reanimated';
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
import {sizes, spacing} from '../../../theme';
import type {VisitTab} from '../routes';
import {useVisitActions} from '../useVisitActions';
import type {VisitView} from '../visitView';
import {useAnswerBlocks} from './answers/useAnswerBlocks';
import {FileList} from './FileList';
import {VisitHistory} from './history/VisitHistory';
import {SummaryCard} from './SummaryCard';
import {TabPanel} from './TabPanel';
import {VisitFooter} from './VisitFooter';
import {VisitMenu} from './VisitMenu';
import {VisitNotices} from './VisitNotices';

const TAB_ROW_HEIGHT = sizes.touch + spacing.md;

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
  const listRef = useRef<FlashListRef<ReactElement>>(null);
  const isMotionReduced = useReducedMotion();
  const refreshProps = useSyncRefresh();
  const actions = useVisitActions(visit);
  const answerBlocks = useAnswerBlocks(view, actions.canEdit);

  function buildTabOption(value: VisitTab, count = 0): Option<VisitTab> {
    const label = t(`visits.tabs.${value}`);
    return {value, label: count > 0 ? `${label} ${count}` : label};
  }

  /** On a small phone the summary alone fills the screen. */
  function scrollToTabs(): void {
    listRef.current?.scrollToOffset({
      offset: listRef.current.getFirstItemOffset() - TAB_ROW_HEIGHT,
      animated: !isMotionReduced,
    });
  }

  const panels = {
    photos:
      content.photos.length > 0 ? (
        <PhotoGrid
          title={title}
          photos={content.photos}
          receivedMediaIds={receivedMediaIds}
        />
      ) : (
        <EmptyState
          icon="images"
          tone="gray"
          title={t('visits.photos.emptyTitle')}
          message={
            actions.canEdit ? t('visits.photos.emptyMessage') : undefined
          }
        />
      ),
    files: <FileList view={view} actions={actions} />,
    history: <VisitHistory view={view} />,
  };
  const blocks =
    tab === 'answers'
      ? answerBlocks
      : [
          <TabPanel key={tab} onFirstLayout={scrollToTabs}>
            {panels[tab]}
          </TabPanel>,
        ];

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
        ref={listRef}
        items={blocks}
        renderItem={({item}) => item}
        keyExtractor={block => String(block.key)}
        // By default the list would scroll to keep a new notice out of view.
        maintainVisibleContentPosition={{disabled: true}}
        header={
          <>
            <VisitNotices visit={visit} actions={actions} />
            <SummaryCard view={view} />
            <ChipTabs
              isStretched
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
