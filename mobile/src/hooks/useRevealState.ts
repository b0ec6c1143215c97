import { useMemo, useState } from 'react';

export interface RevealState {
  isItemMasked: (itemKey: number) => boolean;
  revealItem: (itemKey: number) => void;
}

/** While `isHidden`, each item is masked until it is revealed. A change of `isHidden` resets that. */
export function useRevealState(isHidden: boolean): RevealState {
  const [revealedKeys, setRevealedKeys] = useState<readonly number[]>([]);
  if (!isHidden && revealedKeys.length > 0) {
    setRevealedKeys([]);
  }
  return useMemo(
    () => ({
      isItemMasked: itemKey => isHidden && !revealedKeys.includes(itemKey),
      revealItem: itemKey => setRevealedKeys(keys => [...keys, itemKey]),
    }),
    [isHidden, revealedKeys],
  );
}
