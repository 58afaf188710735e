import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Column,
  HeroCard,
  ProgressBar,
  Row,
  Text,
} from '../../../components/ui';
import type {VisitDraft} from '../../../database/drafts/table';
import {joinLabels} from '../../../forms/labels';
import {colors, spacing} from '../../../theme';
import {useDraftSummary} from '../useDraftSummary';
import {DiscardDraftButton} from './DiscardDraftButton';

interface Props {
  draft: VisitDraft;
}

export function DraftCard({draft}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {title, subject, stepLabel, savedLabel, progress} =
    useDraftSummary(draft);

  return (
    <HeroCard style={styles.card}>
      <Row gap="md" isWrapping>
        <Column gap="xxs" style={styles.heading}>
          <Text
            variant="label"
            color={colors.textOnAccent}
            style={styles.overline}>
            {t('home.drafts.inProgress')}
          </Text>
          <Text role="heading" variant="section" color={colors.textOnAccent}>
            {title}
          </Text>
          {subject !== '' && (
            <Text color={colors.textOnAccent} numberOfLines={2}>
              {subject}
            </Text>
          )}
        </Column>
        <Column style={styles.action}>
          <Button
            variant="secondary"
            isCompact
            label={t('common.continue')}
            onPress={() => navigation.navigate('Runner', {draftId: draft.id})}
          />
        </Column>
      </Row>
      <ProgressBar progress={progress} label={stepLabel} isOnAccent />
      <Row gap="none" style={styles.footer}>
        <Row
          gap="xs"
          justify="space-between"
          isWrapping
          style={styles.captions}>
          <Text variant="caption" color={colors.textOnAccent}>
            {stepLabel}
          </Text>
          <Text variant="caption" color={colors.textOnAccent}>
            {savedLabel}
          </Text>
        </Row>
        <DiscardDraftButton
          draftId={draft.id}
          draftName={joinLabels(title, subject)}
          color={colors.textOnAccentSecondary}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // Covers the top edge of the unsent work below it.
  card: {zIndex: 1},
  // The button grows only when it has wrapped onto a line of its own.
  heading: {flexGrow: 100, flexBasis: 160},
  action: {flexGrow: 1},
  overline: {textTransform: 'uppercase', letterSpacing: 0.5},
  footer: {marginVertical: -spacing.md, marginRight: -spacing.md},
  captions: {flex: 1, paddingVertical: spacing.md},
});
