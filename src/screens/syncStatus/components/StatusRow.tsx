import type {ComponentProps, ReactElement} from 'react';
import {ListRow, Pill, useScaledWidth} from '../../../components/ui';
import {useEntryDescription} from '../useEntryDescription';

/** Below this width, at normal text size, a pill beside the text would squeeze it. */
const MIN_INLINE_PILL_WIDTH = 360;

interface Props {
  entry: Parameters<typeof useEntryDescription>[0];
  status: ComponentProps<typeof Pill>;
}

export function StatusRow({entry, status}: Props): ReactElement {
  const description = useEntryDescription(entry);
  const pill = <Pill {...status} />;
  return useScaledWidth() >= MIN_INLINE_PILL_WIDTH ? (
    <ListRow {...description} right={pill} />
  ) : (
    <ListRow {...description} badge={pill} />
  );
}
