import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column, ListRow, Row, Text} from '../../../components/ui';
import type {VisitDraft} from '../../../database/drafts/table';
import {joinLabels} from '../../../forms/labels';
import {colors, spacing} from '../../../theme';
import {useDraftSummary} from '../useDraftSummary';
import {DiscardDraftButton} from './DiscardDraftButton';

interface Props {
  draft: VisitDraft;
}

export function DraftRow({draft}: Props): ReactElement {
  const navigation = useNavigation();
  const {title, subject, stepLabel, savedLabel} = useDraftSummary(draft);

  return (
    <Row gap="none" style={styles.row}>
      <Column isFlexible>
        <ListRow
          icon={draft.definition.icon}
          tone={draft.definition.tone}
          title={title}
          subtitle={subject}
          badge={
            <Text variant="label">{joinLabels(stepLabel, savedLabel)}</Text>
          }
          hasChevron={false}
          onPress={() => navigation.navigate('Runner', {draftId: draft.id})}
        />
      </Column>
      <DiscardDraftButton
        draftId={draft.id}
        draftName={joinLabels(title, subject)}
        color={colors.textSecondary}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginRight: -spacing.md},
});
