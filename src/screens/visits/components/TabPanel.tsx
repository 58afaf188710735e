import {type ReactElement, type ReactNode, useRef} from 'react';
import {View} from 'react-native';

interface Props {
  /** Runs once, when the list has grown by the panel's height. */
  onFirstLayout: () => void;
  children: ReactNode;
}

export function TabPanel({onFirstLayout, children}: Props): ReactElement {
  const hasLayout = useRef(false);

  function handleLayout(): void {
    if (!hasLayout.current) {
      hasLayout.current = true;
      onFirstLayout();
    }
  }

  return (
    <View role="tabpanel" onLayout={handleLayout}>
      {children}
    </View>
  );
}
