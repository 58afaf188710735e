import {
  type ComponentProps,
  type ReactElement,
  useLayoutEffect,
  useRef,
} from 'react';
import {View} from 'react-native';

interface Props extends ComponentProps<typeof View> {
  index: number;
}

/**
 * Drops a layout event that arrives after its cell was removed or recycled. FlashList would look
 * up the old index, and throw if the list has shrunk: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({index, onLayout, ...viewProps}: Props): ReactElement {
  const mountedIndex = useRef<number | null>(null);
  useLayoutEffect(() => {
    mountedIndex.current = index;
    return () => {
      mountedIndex.current = null;
    };
  }, [index]);
  return (
    <View
      {...viewProps}
      onLayout={event => {
        if (mountedIndex.current === index) {
          onLayout?.(event);
        }
      }}
    />
  );
}
