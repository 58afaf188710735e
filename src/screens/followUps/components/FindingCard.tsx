import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FollowUpStatePill} from '../../../components/followUps/FollowUpStatePill';
import {PhotoStrip} from '../../../components/photos/PhotoGrid';
import {
  Card,
  Divider,
  LabeledValues,
  ListRow,
  Pill,
  Row,
  Text,
} from '../../../components/ui';
import type {FollowUpRow} from '../../../database/followUps/table';
import type {VisitListItem} from '../../../database/visits/queries';
import {joinLabels} from '../../../forms/labels';
import {useFormatters, useLanguage} from '../../../i18n';
import {spacing} from '../../../theme';
import {describeFollowUp} from '../describeFollowUp';

interface Props {
  followUp: FollowUpRow;
  source: VisitListItem;
  authorName: string | undefined;
}

/** What the visit found: the question, its current answer, note and photos. */
export function FindingCard({
  followUp,
  source,
  authorName,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateTime} = useFormatters();
  const {visit, definition, customer, site} = source;
  const {
    title,
    question,
    answer,
    isBad,
    isAnswerImplied,
    note,
    details,
    subject,
    photos,
  } = describeFollowUp(followUp.record, source, useLanguage());
  const answerText = answer || t('followUps.noAnswer');

  return (
    <Card style={styles.card}>
      <Row justify="space-between" isWrapping>
        {isAnswerImplied ? (
          <FollowUpStatePill state={followUp.state} />
        ) : (
          <Pill
            tone={isBad ? 'red' : 'gray'}
            icon={isBad ? 'x' : 'pencil'}
            label={
              title === question ? answerText : joinLabels(question, answerText)
            }
          />
        )}
        <Text variant="caption">{formatDateTime(followUp.createdAt)}</Text>
      </Row>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {details.length > 0 && <LabeledValues items={details} />}
      {note && (
        <Text variant="paragraph" selectable>
          {note}
        </Text>
      )}
      <PhotoStrip
        photos={photos}
        receivedMediaIds={visit.record.receivedMediaIds}
        title={title}
        columnCount={4}
      />
      <View>
        <Divider />
        <ListRow
          icon={definition.icon}
          tone={definition.tone}
          title={
            joinLabels(site?.record.name, customer?.record.name) ||
            subject ||
            t('followUps.openVisit')
          }
          subtitle={authorName && t('followUps.visitBy', {name: authorName})}
          onPress={() =>
            navigation.navigate('VisitDetail', {visitId: visit.id})
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.xs},
});
