import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState, Pill, ScreenScrollView} from '../../../components/ui';
import {type FileRef, type PdfFailure, useServices} from '../../../services';
import {colors, spacing} from '../../../theme';
import {PasswordPrompt} from './PasswordPrompt';

export function PdfDocument({file}: {file: FileRef}): ReactElement {
  const {t} = useTranslation();
  const {PdfView} = useServices();
  const insets = useSafeAreaInsets();
  const [password, setPassword] = useState<string>();
  const [failure, setFailure] = useState<PdfFailure | null>(null);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [pageNumber, setPageNumber] = useState(1);

  if (failure === 'password') {
    return (
      <PasswordPrompt
        refusedPassword={password}
        onSubmit={enteredPassword => {
          setPassword(enteredPassword);
          setFailure(null);
        }}
      />
    );
  }
  if (failure === 'unreadable') {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="triangleAlert"
          tone="red"
          title={t('reports.viewer.unreadableTitle')}
          message={t('reports.viewer.unreadableMessage')}
        />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <PdfView
        file={file}
        password={password}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onFailure={setFailure}
        style={styles.pages}
      />
      {pageCount !== null && (
        <View style={[styles.pageLabel, {bottom: insets.bottom + spacing.md}]}>
          <Pill
            tone="blue"
            label={t('reports.viewer.page', {pageNumber, pageCount})}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pages: {flex: 1, backgroundColor: colors.track},
  pageLabel: {position: 'absolute', alignSelf: 'center', pointerEvents: 'none'},
});
