import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../theme';
import {Heading} from './Heading';
import {IconButton} from './IconButton';
import {Overlay, type OverlayProps} from './Overlay';
import {Row} from './Row';
import {SheetPanel} from './SheetPanel';
import {SheetScrollView} from './SheetScrollView';

export interface SheetProps extends OverlayProps {
  title: string;
  subtitle?: string;
}

interface Props extends SheetProps {
  /** Replaces the row with the title and the close button. */
  header?: ReactNode;
  headerRight?: ReactNode;
  /** A row that stays in view below the scrolling content. */
  footer?: ReactNode;
  /** A new value remounts the content, scrolled to the top. */
  contentKey?: string;
  children?: ReactNode;
}

export function BottomSheet({
  title,
  subtitle,
  header,
  headerRight,
  footer,
  contentKey,
  children,
  ...overlayProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const {isVisible, onClose} = overlayProps;
  const titleRow = (
    <Row gap="none" style={styles.titleRow}>
      <Heading title={title} subtitle={subtitle} />
      {headerRight}
      <IconButton
        variant="plain"
        icon="x"
        color={colors.textSecondary}
        label={t('common.close')}
        onPress={onClose}
      />
    </Row>
  );
  return (
    <Overlay {...overlayProps} label={title} position="bottom">
      <SheetPanel
        isVisible={isVisible}
        onClose={onClose}
        header={header ?? titleRow}>
        <SheetScrollView key={contentKey} hasFooter={Boolean(footer)}>
          {children}
        </SheetScrollView>
        {footer ? (
          <Row align="stretch" style={styles.footer}>
            {footer}
          </Row>
        ) : null}
      </SheetPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    marginRight: -spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
