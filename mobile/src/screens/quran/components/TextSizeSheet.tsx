import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { QuranText } from '../../../components/quran/QuranText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { quranCopy } from '../../../i18n/quran';
import { QURAN_FONT_SIZES, QURAN_TEXT_SIZES, readerStore } from '../../../store/readerStore';
import { spacing } from '../../../theme';
import { scaleQuranFontSize } from '../../../utils/mushafLayout';

interface TextSizeSheetProps {
  sampleText: string;
  onClose: () => void;
}

export function TextSizeSheet({ sampleText, onClose }: TextSizeSheetProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const textSize = readerStore.useSelector(state => state.quranTextSize);
  const setReaderState = readerStore.useSetState();
  return (
    <BottomSheet title={quranCopy.textSize} onClose={onClose}>
      <Card aria-hidden style={styles.sample}>
        <QuranText fontSize={scaleQuranFontSize(QURAN_FONT_SIZES[textSize], fontScale)}>
          {sampleText}
        </QuranText>
      </Card>
      <SegmentedControl
        label={quranCopy.textSize}
        options={QURAN_TEXT_SIZES.map(value => ({ value, label: quranCopy.textSizeNames[value] }))}
        value={textSize}
        onChange={quranTextSize => setReaderState({ quranTextSize })}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Fits a line of the largest size, so that the sheet keeps its height.
  sample: { minHeight: 128, justifyContent: 'center', paddingTop: 0, paddingBottom: spacing.md },
});
