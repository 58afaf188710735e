import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  DoneButton,
  Screen,
  ScreenScrollView,
} from '../../components/ui';
import {observeVisit} from '../../database/visits/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/routes';
import {DoubleTapGuard} from './components/DoubleTapGuard';
import {SubmissionStatus} from './components/SubmissionStatus';

export function VisitSubmittedScreen({
  route,
  navigation,
}: RootScreenProps<'VisitSubmitted'>): ReactElement {
  const {visitId} = route.params;
  const {t} = useTranslation();
  const item = useLiveQuery(observeVisit, visitId);
  return (
    <Screen
      footer={
        <DoubleTapGuard resetKey={visitId}>
          <Button
            variant="secondary"
            label={t('runner.submitted.viewVisit')}
            onPress={() => navigation.replace('VisitDetail', {visitId})}
          />
          <DoneButton onPress={navigation.goBack} />
        </DoubleTapGuard>
      }>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {item && <SubmissionStatus item={item} />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
});
