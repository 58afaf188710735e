import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PhotoStrip} from '../../../../components/photos/PhotoGrid';
import {Column, IconButton, Row, Text} from '../../../../components/ui';
import {radii, sizes, spacing, tones} from '../../../../theme';
import type {VisitChange} from '../../../../types';

const STATUS_STYLES = {
  old: {tone: tones.red, isStruck: true, hasCaption: false},
  new: {tone: tones.green, isStruck: false, hasCaption: false},
  lost: {tone: tones.amber, isStruck: false, hasCaption: true},
  kept: {tone: tones.green, isStruck: false, hasCaption: true},
};

export type ValueStatus = keyof typeof STATUS_STYLES;

interface Props {
  change: VisitChange;
  status: ValueStatus;
  text: string;
  receivedMediaIds: string[];
}

/** One side of a change. A photo or file opens, even after it left the visit. */
export function ChangeValue({
  change,
  status,
  text,
  receivedMediaIds,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {tone, isStruck, hasCaption} = STATUS_STYLES[status];
  const statusLabel = t(`visits.history.values.${status}`);
  const attachment = change.kind === 'attachment' ? change.value : null;

  return (
    <Row gap="md" style={[styles.box, {backgroundColor: tone.fill}]}>
      {change.kind === 'photo' && change.value && (
        <View style={styles.photo}>
          <PhotoStrip
            columnCount={1}
            photos={[change.value]}
            receivedMediaIds={receivedMediaIds}
          />
        </View>
      )}
      <Column
        accessible
        role="group"
        aria-label={`${statusLabel}: ${text}`}
        isFlexible>
        {hasCaption && (
          <Text variant="pill" color={tone.text}>
            {statusLabel}
          </Text>
        )}
        <Text color={tone.text} selectable style={isStruck && styles.struck}>
          {text}
        </Text>
      </Column>
      {attachment && (
        <IconButton
          icon="fileText"
          color={tone.text}
          label={t('visits.history.openFile', {fileName: attachment.fileName})}
          onPress={() =>
            navigation.navigate('PdfViewer', {
              title: attachment.fileName,
              mediaId: attachment.id,
            })
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
  },
  photo: {width: sizes.button},
  struck: {textDecorationLine: 'line-through'},
});
