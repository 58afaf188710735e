import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon, Row, Text, Touchable} from '../../../components/ui';
import {joinLabels} from '../../../forms/labels';
import {colors, sizes} from '../../../theme';

/** A title of at most this length cannot wrap, so it leaves its unused width to the actions. */
const MAX_SHORT_TITLE_LENGTH = 12;

interface Props {
  caption: string;
  title: string;
  /** Opens the step overview. */
  onPress: () => void;
  /** The page's actions. */
  children?: ReactNode;
}

export function StepTitle({
  caption,
  title,
  onPress,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Row isWrapping>
      <Touchable
        aria-label={joinLabels(caption, title, t('runner.overview.title'))}
        onPress={() => onPress()}
        style={[
          styles.title,
          title.length > MAX_SHORT_TITLE_LENGTH && styles.longTitle,
        ]}>
        <Row gap="xs">
          <Text variant="caption" color={colors.accentText}>
            {caption}
          </Text>
          <Icon name="chevronDown" size={16} color={colors.accentText} />
        </Row>
        <Text role="heading" variant="page">
          {title}
        </Text>
      </Touchable>
      <Row>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {flexGrow: 1, flexShrink: 1, minHeight: sizes.touch},
  longTitle: {flexBasis: 180},
});
