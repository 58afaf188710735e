import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ListSkeleton,
  Row,
  SectionHeader,
  useScaledWidth,
} from '../../../components/ui';
import type {PublishedForm} from '../../../database/forms/queries';
import {observeRecentFormIds} from '../../../database/visits/suggestions';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useCurrentCompanyId, useSession} from '../../../session/hooks';
import {spacing} from '../../../theme';
import {NoForms} from '../../startVisit/components/NoForms';
import {useStartableForms} from '../../startVisit/useStartableForms';
import {useStartVisit} from '../../startVisit/useStartVisit';
import {FormTile} from './FormTile';

const MAX_TILE_COUNT = 8;
/** In points at the default text size. Below it, a long word does not fit half of the screen. */
const MIN_TWO_COLUMN_WIDTH = 270;

/** Prefers recently used forms, but keeps the order of `forms` so that a tile does not move. */
function selectTileForms(
  forms: PublishedForm[],
  recentFormIds: string[],
): PublishedForm[] {
  const formIds = forms.map(form => form.id);
  const rankedIds = new Set([
    ...recentFormIds.filter(id => formIds.includes(id)),
    ...formIds,
  ]);
  const tileIds = [...rankedIds].slice(0, MAX_TILE_COUNT);
  return forms.filter(form => tileIds.includes(form.id));
}

export function FormGrid(): ReactElement {
  const {t} = useTranslation();
  const {userId} = useSession();
  const companyId = useCurrentCompanyId();
  const isNarrow = useScaledWidth() < MIN_TWO_COLUMN_WIDTH;
  const forms = useStartableForms(companyId);
  const recentFormIds = useLiveQuery(observeRecentFormIds, {companyId, userId});
  const startVisit = useStartVisit();

  if (!forms || !recentFormIds) {
    return <ListSkeleton />;
  }
  if (forms.length === 0) {
    return <NoForms companyId={companyId} />;
  }

  const isFullWidth = isNarrow || forms.length === 1;
  const allFormsAction = {
    label: t('home.forms.all', {total: forms.length}),
    onPress: () => startVisit({companyId}),
  };
  return (
    <>
      <SectionHeader
        title={t('startVisit.title')}
        action={forms.length > 1 ? allFormsAction : undefined}
      />
      <Row gap="none" align="stretch" isWrapping style={styles.grid}>
        {selectTileForms(forms, recentFormIds).map(form => (
          <View
            key={form.id}
            style={[styles.cell, isFullWidth && styles.fullWidth]}>
            <FormTile
              definition={form.definition}
              isFullWidth={isFullWidth}
              onPress={() => startVisit({companyId, formId: form.id})}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {margin: -spacing.md / 2},
  cell: {width: '50%', padding: spacing.md / 2},
  fullWidth: {width: '100%'},
});
