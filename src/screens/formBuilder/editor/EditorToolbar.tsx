import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Chip,
  IconButton,
  type Option,
  Pill,
  Row,
  useScaledWidth,
} from '../../../components/ui';
import {LANGUAGE_OPTIONS} from '../../../i18n';
import {
  countMissingTranslations,
  selectEditor,
} from '../../../redux/formEditor/selectors';
import {
  editRedone,
  editUndone,
  languageSelected,
} from '../../../redux/formEditor/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {spacing} from '../../../theme';
import type {Language} from '../../../types';
import {useOutlineWording} from './hooks';

/** Below this window width, in points at normal text size, a tab shows the count alone. */
const MIN_WIDTH_FOR_WORDS = 375;

function LanguageTab({value, label}: Option<Language>): ReactElement {
  const {t, language} = useOutlineWording();
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => countMissingTranslations(state, value));
  const isMissingInBoth = useAppSelector(state =>
    LANGUAGE_OPTIONS.every(
      option => countMissingTranslations(state, option.value) > 0,
    ),
  );
  const isCrowded = useScaledWidth() < MIN_WIDTH_FOR_WORDS || isMissingInBoth;
  return (
    <Chip
      role="tab"
      label={label}
      isSelected={value === language}
      right={
        count > 0 && (
          <Pill
            tone="amber"
            label={
              isCrowded
                ? String(count)
                : t('formBuilder.editor.missingCount', {count})
            }
          />
        )
      }
      onPress={() => dispatch(languageSelected(value))}
    />
  );
}

export function EditorToolbar(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(
    state => selectEditor(state).undoStack.length > 0,
  );
  const canRedo = useAppSelector(
    state => selectEditor(state).redoStack.length > 0,
  );
  return (
    <Row gap="none" style={styles.toolbar}>
      <Row
        isWrapping
        style={styles.tabs}
        role="tablist"
        aria-label={t('formBuilder.editor.language')}>
        {LANGUAGE_OPTIONS.map(option => (
          <LanguageTab key={option.value} {...option} />
        ))}
      </Row>
      <IconButton
        variant="plain"
        icon="undo2"
        label={t('formBuilder.editor.undo')}
        isDisabled={!canUndo}
        onPress={() => dispatch(editUndone())}
      />
      <IconButton
        variant="plain"
        icon="redo2"
        label={t('formBuilder.editor.redo')}
        isDisabled={!canRedo}
        onPress={() => dispatch(editRedone())}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: {flex: 1, rowGap: 0},
  toolbar: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
