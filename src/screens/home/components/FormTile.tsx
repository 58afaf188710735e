import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Column, IconTile, Text} from '../../../components/ui';
import {getFormTitle} from '../../../forms/labels';
import {useLanguage} from '../../../i18n';
import {spacing} from '../../../theme';
import type {FormDefinition} from '../../../types';
import {describeFormLength} from '../../startVisit/formLength';

interface Props {
  definition: FormDefinition;
  isFullWidth: boolean;
  onPress: () => void;
}

export function FormTile({
  definition,
  isFullWidth,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const title = getFormTitle(definition, useLanguage());
  const caption = useMemo(
    () => describeFormLength(t, definition),
    [t, definition],
  );

  return (
    <Card
      gap="sm"
      label={`${t('home.forms.start', {title})}, ${caption}`}
      onPress={onPress}
      style={[styles.tile, isFullWidth && styles.fullWidth]}>
      <IconTile icon={definition.icon} tone={definition.tone} />
      <Column isFlexible={isFullWidth}>
        <Text variant="card" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="label">{caption}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, padding: spacing.md},
  fullWidth: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
