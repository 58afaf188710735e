import {useIsFocused, useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors, sizes, spacing} from '../../theme';
import {mediaColors} from '../../theme/media';
import {Column, IconButton, Row, Text} from '../ui';

interface Props {
  title: string;
  subtitle?: string;
  headerRight?: ReactNode;
  children?: ReactNode;
}

const Header = memo(function HeaderContent({
  title,
  subtitle,
  headerRight,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        variant="plain"
        icon="x"
        color={mediaColors.text}
        label={t('common.close')}
        onPress={navigation.goBack}
      />
      <Column gap="none" isFlexible>
        <Text
          role="heading"
          variant="card"
          align="center"
          color={mediaColors.text}
          numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="label"
            align="center"
            color={mediaColors.textSecondary}
            numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <View style={styles.headerRight}>{headerRight}</View>
    </Row>
  );
});

/** The frame of the camera, the viewer and the markup editor. */
export function DarkScreen({children, ...headerProps}: Props): ReactElement {
  const isFocused = useIsFocused();
  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Header {...headerProps} />
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.dark},
  header: {padding: spacing.sm},
  headerRight: {minWidth: sizes.touch},
});
