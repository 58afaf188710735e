import {useCurrentMembership} from '../session/hooks';
import type {Permission} from '../types';

/** Returns the items that need no permission, or one that the user has in the current company. */
export function usePermittedItems<Item extends {permission?: Permission}>(
  items: Item[],
): Item[] {
  const membership = useCurrentMembership();
  return items.filter(
    ({permission}) =>
      !permission || membership?.permissions.includes(permission),
  );
}
