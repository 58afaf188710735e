import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ExportSheet} from '../../../components/reports/ExportSheet';
import {
  Chip,
  ChipRow,
  Column,
  Row,
  useDisclosure,
} from '../../../components/ui';
import type {VisitFilters} from '../../../components/visits/useVisitFilters';
import {VisitFilterChips} from '../../../components/visits/VisitFilterChips';
import {usePermission} from '../../../session/hooks';
import {spacing} from '../../../theme';

interface Props {
  filters: VisitFilters;
}

/** The filters scroll sideways, while Export stays in view. */
export function FeedToolbar({filters}: Props): ReactElement {
  const {t} = useTranslation();
  const canExport = usePermission('exportVisits');
  const exportSheet = useDisclosure();

  return (
    <Row gap="xs">
      <Column isFlexible style={canExport && styles.narrowedFilters}>
        <ChipRow label={t('filters.title')}>
          <VisitFilterChips filters={filters} />
        </ChipRow>
      </Column>
      {canExport && (
        <Column style={styles.export}>
          <Chip
            icon="fileSpreadsheet"
            label={t('dashboard.export')}
            onPress={exportSheet.open}
          />
          <ExportSheet
            filter={filters.filter}
            isVisible={exportSheet.isVisible}
            onClose={exportSheet.close}
          />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Cancels the chip row's bleed over the gutter.
  narrowedFilters: {paddingRight: spacing.lg},
  export: {marginVertical: -spacing.xs},
});
