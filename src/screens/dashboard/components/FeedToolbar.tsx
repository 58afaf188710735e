import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ExportSheet} from '../../../components/reports/ExportSheet';
import {Chip, Row, useDisclosure} from '../../../components/ui';
import type {VisitFilters} from '../../../components/visits/useVisitFilters';
import {VisitFilterChips} from '../../../components/visits/VisitFilterChips';
import {usePermission} from '../../../session/hooks';
import {spacing} from '../../../theme';

/** Below this window width, the icon would wrap Export onto a line of its own. */
const EXPORT_ICON_MIN_WIDTH = 384;

interface Props {
  filters: VisitFilters;
}

/** It wraps, so that long filter names never push Export out of view. */
export function FeedToolbar({filters}: Props): ReactElement {
  const {t} = useTranslation();
  const canExport = usePermission('exportVisits');
  const hasExportIcon = useWindowDimensions().width >= EXPORT_ICON_MIN_WIDTH;
  const exportSheet = useDisclosure();

  return (
    <Row
      role="group"
      aria-label={t('filters.title')}
      gap="xs"
      isWrapping
      style={styles.row}>
      <VisitFilterChips filters={filters} />
      {canExport && (
        <View style={styles.export}>
          <Chip
            icon={hasExportIcon ? 'fileSpreadsheet' : undefined}
            label={t('dashboard.export')}
            onPress={exportSheet.open}
          />
          <ExportSheet
            filter={filters.filter}
            isVisible={exportSheet.isVisible}
            onClose={exportSheet.close}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginVertical: -spacing.xs},
  export: {flexGrow: 1},
});
