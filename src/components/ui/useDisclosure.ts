import {useCallback, useState} from 'react';

export interface Disclosure {
  isVisible: boolean;
  open: () => void;
  close: () => void;
}

/** Holds whether a sheet or dialog is open. */
export function useDisclosure(): Disclosure {
  const [isVisible, setIsVisible] = useState(false);
  const open = useCallback(() => setIsVisible(true), []);
  const close = useCallback(() => setIsVisible(false), []);
  return {isVisible, open, close};
}
