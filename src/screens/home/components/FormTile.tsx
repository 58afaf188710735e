import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Column, IconTile, Text} from '../../../components/ui';
import {isDefinitionSupported} from '../../../forms/fields';
import {getFormTitle} from '../../../forms/labels';
import {useLanguage} from '../../../i18n';
import {spacing, tones} from '../../../theme';
import type {FormDefinition} from '../../../types';

interface Props {
  definition: FormDefinition;
  onPress: () => void;
}

export function FormTile({definition, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const title = getFormTitle(definition, useLanguage());

  return (
    <Card
      gap="sm"
      label={t('home.forms.start', {title})}
      onPress={onPress}
      style={styles.tile}>
      <IconTile icon={definition.icon} tone={definition.tone} />
      <Column>
        <Text variant="card" numberOfLines={3}>
          {title}
        </Text>
        {isDefinitionSupported(definition) ? (
          <Text variant="label">
            {t('startVisit.forms.stepCount', {count: definition.steps.length})}
          </Text>
        ) : (
          <Text variant="label" color={tones.amber.text}>
            {t('startVisit.update.title')}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, padding: spacing.md},
});
