import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ExportSheet} from '../../../components/reports/ExportSheet';
import {Chip, Row, useDisclosure} from '../../../components/ui';
import type {VisitFilters} from '../../../components/visits/useVisitFilters';
import {VisitFilterChips} from '../../../components/visits/VisitFilterChips';
import {usePermission} from '../../../session/hooks';
import {sizes, spacing} from '../../../theme';

/** Fits Export's icon and label, in either language, at the default text size. */
const MIN_LABELED_WIDTH = 104;

interface Props {
  filters: VisitFilters;
}

/** It wraps, so that long filter names never push Export out of view. */
export function FeedToolbar({filters}: Props): ReactElement {
  const {t} = useTranslation();
  const canExport = usePermission('exportVisits');
  const {fontScale} = useWindowDimensions();
  const [exportWidth, setExportWidth] = useState(0);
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
        <View
          onLayout={event => setExportWidth(event.nativeEvent.layout.width)}
          style={styles.export}>
          <Chip
            icon="fileSpreadsheet"
            isLabelHidden={exportWidth < MIN_LABELED_WIDTH * fontScale}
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
  row: {rowGap: 0, marginVertical: -spacing.xs},
  export: {flexGrow: 1, flexBasis: sizes.touch},
});
