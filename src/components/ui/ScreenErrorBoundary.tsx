import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';
import {ScreenScrollView} from './ScreenScrollView';

interface Props {
  onError?: () => void;
  /** Offered as a way out of a screen that keeps failing. */
  onBack?: () => void;
  children: ReactNode;
}

export function ScreenErrorBoundary({
  onError,
  onBack,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();

  function renderFallback({resetErrorBoundary}: FallbackProps): ReactElement {
    return (
      <Screen>
        <ScreenScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="triangleAlert"
            tone="red"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
            action={{label: t('common.retry'), onPress: resetErrorBoundary}}
          />
          {onBack && (
            <Button variant="text" label={t('common.back')} onPress={onBack} />
          )}
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <ErrorBoundary onError={onError} fallbackRender={renderFallback}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
});
