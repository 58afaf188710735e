import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Column, Row, Touchable} from '../../../components/ui';
import {colors, radii, sizes, spacing} from '../../../theme';
import {markupColors, mediaColors} from '../../../theme/media';
import type {MarkupShape} from '../../../types';
import {ToolButton} from './ToolButton';

const KINDS = [
  {kind: 'arrow', icon: 'arrowUpRight'},
  {kind: 'circle', icon: 'circle'},
  {kind: 'pen', icon: 'pencil'},
  {kind: 'text', icon: 'type'},
] as const;
const COLORS = ['red', 'yellow', 'blue', 'white'] as const;

export type MarkupTool = Pick<MarkupShape, 'kind' | 'color'>;

interface Props {
  tool: MarkupTool;
  onChange: (tool: MarkupTool) => void;
  onDone: () => void;
}

export function MarkupToolbar({tool, onChange, onDone}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Column gap="md" style={styles.toolbar}>
      <Row
        gap="sm"
        align="stretch"
        role="radiogroup"
        aria-label={t('photos.markup.tool')}>
        {KINDS.map(({kind, icon}) => (
          <ToolButton
            key={kind}
            icon={icon}
            label={t(`photos.markup.kinds.${kind}`)}
            isSelected={kind === tool.kind}
            onPress={() => onChange({...tool, kind})}
          />
        ))}
      </Row>
      <Row justify="space-between">
        <Row gap="none" role="radiogroup" aria-label={t('photos.markup.color')}>
          {COLORS.map(color => (
            <Touchable
              key={color}
              role="radio"
              aria-label={t(`photos.markup.colors.${color}`)}
              aria-checked={color === tool.color}
              haptic="selection"
              onPress={() => onChange({...tool, color})}
              style={[
                styles.swatchRing,
                color === tool.color && styles.selectedRing,
              ]}>
              <View
                style={[styles.swatch, {backgroundColor: markupColors[color]}]}
              />
            </Touchable>
          ))}
        </Row>
        <Button label={t('common.done')} isCompact onPress={onDone} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: {padding: spacing.md},
  swatchRing: {
    width: sizes.touch,
    height: sizes.touch,
    padding: 6,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.transparent,
  },
  selectedRing: {borderColor: mediaColors.text},
  swatch: {flex: 1, borderRadius: radii.full},
});
