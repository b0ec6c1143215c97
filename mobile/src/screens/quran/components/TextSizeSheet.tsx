import type { ReactNode } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { quranCopy } from '../../../i18n/quran';
import { QURAN_TEXT_SIZES, readerStore } from '../../../store/readerStore';

export function TextSizeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const textSize = readerStore.useSelector(state => state.quranTextSize);
  const setReaderState = readerStore.useSetState();
  return (
    <BottomSheet title={quranCopy.textSize} onClose={onClose}>
      <SegmentedControl
        label={quranCopy.textSize}
        options={QURAN_TEXT_SIZES.map(value => ({ value, label: quranCopy.textSizeNames[value] }))}
        value={textSize}
        onChange={quranTextSize => setReaderState({ quranTextSize })}
      />
    </BottomSheet>
  );
}
