import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ListRow, Text, useErrorToast} from '../../../components/ui';
import {colors, radii, spacing} from '../../../theme';
import type {MembershipSummary} from '../../../types';
import {useEndMembership} from '../useEndMembership';

interface Props {
  request: MembershipSummary;
}

export function JoinRequestCard({request}: Props): ReactElement {
  const {t} = useTranslation();
  const showError = useErrorToast();
  const cancellation = useEndMembership(request.id);
  return (
    <View style={styles.card}>
      <ListRow
        icon="clock"
        tone="gray"
        title={
          <Text variant="card" color={colors.textSecondary}>
            {request.companyName}
          </Text>
        }
        subtitle={t('companies.request.waiting')}
        right={
          <Button
            variant="text"
            label={t('common.cancel')}
            accessibleName={t('companies.request.cancel', {
              company: request.companyName,
            })}
            isDisabled={cancellation.isPending}
            onPress={() => cancellation.mutate(undefined, {onError: showError})}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOff,
    borderRadius: radii.card,
  },
});
