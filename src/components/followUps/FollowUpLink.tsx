import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {observeAnswerFollowUp} from '../../database/followUps/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {colors, sizes, spacing} from '../../theme';
import {Icon, Text, Touchable} from '../ui';
import {FollowUpStatePill} from './FollowUpStatePill';

interface Props {
  visitId: string;
  answerKey: string;
}

/** Opens the follow-up of an answer. It renders nothing when this phone holds none. */
export function FollowUpLink({visitId, answerKey}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const followUp = useLiveQuery(observeAnswerFollowUp, visitId, answerKey);
  if (!followUp || followUp.isVoid) {
    return null;
  }

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('FollowUpDetail', {followUpId: followUp.id})
      }
      style={styles.link}>
      <Text color={colors.accentText} style={styles.label}>
        {t('followUps.title')}
      </Text>
      <FollowUpStatePill state={followUp.state} />
      <Icon name="chevronRight" color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: {flex: 1},
});
