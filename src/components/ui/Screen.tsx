import {
  createContext,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../theme';
import {useReportFooterHeight} from './footerHeights';
import {PageBackground} from './PageBackground';
import {Row} from './Row';
import {surfaces} from './surfaces';
import {useBottomInset} from './useBottomInset';

/** The height of the screen's bottom bar above the safe area, or 0 without one. */
export const FooterHeightContext = createContext(0);

interface Props {
  header?: ReactNode;
  /** A row in the bottom bar, which stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({header, footer, children}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const footerHeight = footer ? measuredHeight : 0;
  useReportFooterHeight(footerHeight);
  return (
    <View style={styles.screen}>
      <PageBackground />
      <View
        style={[
          styles.body,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        {header}
        <FooterHeightContext value={footerHeight}>
          {children}
        </FooterHeightContext>
      </View>
      {footer ? (
        <KeyboardStickyView offset={{opened: bottomInset}}>
          <View style={[surfaces.bar, {paddingBottom: bottomInset}]}>
            <Row
              align="stretch"
              onLayout={event =>
                setMeasuredHeight(event.nativeEvent.layout.height)
              }
              style={styles.footer}>
              {footer}
            </Row>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.page},
  body: {flex: 1},
  footer: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
