import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Column,
  IconButton,
  IconTile,
  Pill,
  Row,
  surfaces,
  Text,
  Touchable,
} from '../../../components/ui';
import type {WorkingCopy} from '../../../database/formDrafts/queries';
import {observeVisitCount} from '../../../database/visits/queries';
import {joinLabels} from '../../../forms/labels';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {spacing} from '../../../theme';
import {getFormName, summarizeSize, useWording} from '../descriptions';

interface Props {
  workingCopy: WorkingCopy;
  onOpenMenu: (workingCopy: WorkingCopy) => void;
}

function getStatusPill(
  t: TFunction,
  {publication, changeCount}: WorkingCopy,
): ComponentProps<typeof Pill> | null {
  if (publication.refusalCode) {
    return {
      label: t('formBuilder.forms.refused'),
      tone: 'red',
      icon: 'circleAlert',
    };
  }
  if (publication.isWaiting) {
    return {
      label: t('common.waitingToSend'),
      tone: 'amber',
      icon: 'cloudUpload',
    };
  }
  return changeCount > 0
    ? {
        label: t('formBuilder.changeCount', {count: changeCount}),
        tone: 'blue',
        icon: 'pencil',
      }
    : null;
}

export function FormCard({workingCopy, onOpenMenu}: Props): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const navigation = useNavigation();
  const {id: formId, companyId, definition} = workingCopy.draft;
  const {form} = workingCopy.publication;
  const visitCount = useLiveQuery(observeVisitCount, {companyId, formId});
  const title = getFormName(wording, definition);
  const pill = getStatusPill(t, workingCopy);
  const details = form
    ? joinLabels(
        t('formBuilder.version', {version: form.currentVersion}),
        visitCount !== undefined &&
          t('formBuilder.forms.visitCount', {count: visitCount}),
      )
    : summarizeSize(t, definition.steps);

  return (
    <Row gap="none" style={[surfaces.card, styles.card]}>
      <Touchable
        onPress={() => navigation.navigate('FormEditor', {formId})}
        style={styles.content}>
        <IconTile icon={definition.icon} tone={definition.tone} />
        <Column gap="xxs" align="flex-start" isFlexible>
          <Text variant="card">{title}</Text>
          <Text variant="caption">{details}</Text>
          {pill && <Pill {...pill} />}
        </Column>
      </Touchable>
      <IconButton
        variant="plain"
        icon="ellipsisVertical"
        label={t('formBuilder.forms.optionsFor', {title})}
        onPress={() => onOpenMenu(workingCopy)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {paddingRight: spacing.xs},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: 0,
  },
});
