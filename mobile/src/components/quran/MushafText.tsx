import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import type { Surah } from '../../api/generated';
import { useRevealState } from '../../hooks/useRevealState';
import { commonCopy } from '../../i18n/common';
import { spacing, useTheme } from '../../theme';
import {
  calculateBatchEnd,
  countRequiredTokens,
  layOutMushafLines,
  listAyahLineIndexes,
  listMushafTokens,
  scaleQuranFontSize,
  type MeasuredToken,
  type MushafLineLayout,
} from '../../utils/mushafLayout';
import { MushafLine } from './MushafLine';
import { calculateQuranLineHeight, QuranText } from './QuranText';
import { TokenMeasurer } from './TokenMeasurer';
import { useScrollIntoView } from './useScrollIntoView';

/** More than any screen shows, so that a list with unmeasured tokens can always scroll. */
const MIN_MEASURED_LINE_COUNT = 24;
/** In em. The basmala shrinks where necessary to stay on one line. */
const BASMALA_WIDTH = 7.5;

interface MushafTextProps {
  surah: Surah;
  fontSize: number;
  /** Masks the words. Pressing a masked ayah reveals it and does not call `onAyahPress`. */
  isHidden?: boolean;
  /** Highlighted and scrolled into view. */
  selectedAyahNumber?: number | null;
  onAyahPress?: (ayahNumber: number) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** The surah in justified right-to-left lines. It fills its parent and scrolls. */
export function MushafText(props: MushafTextProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const fontSize = scaleQuranFontSize(props.fontSize, fontScale);
  return <MushafLineList key={props.surah.id} {...props} fontSize={fontSize} />;
}

function MushafLineList({
  surah,
  fontSize,
  isHidden = false,
  selectedAyahNumber,
  onAyahPress,
  header,
  footer,
}: MushafTextProps): ReactNode {
  const { colors } = useTheme();
  const revealState = useRevealState(isHidden);
  const [headerSize, setHeaderSize] = useState({ width: 0, height: 0 });
  const [measuredTokens, setMeasuredTokens] = useState<MeasuredToken[]>([]);
  const [isBatchRequested, setIsBatchRequested] = useState(false);
  const tokens = useMemo(() => listMushafTokens(surah), [surah]);
  const lineWidth = headerSize.width / fontSize;
  const lineHeight = calculateQuranLineHeight(fontSize);
  const lines = useMemo(
    () => layOutMushafLines(measuredTokens, lineWidth),
    [measuredTokens, lineWidth],
  );

  const requiredTokenCount = countRequiredTokens(tokens, selectedAyahNumber);
  const isSelectionUnmeasured = measuredTokens.length < requiredTokenCount;
  const batchEnd = calculateBatchEnd(measuredTokens.length, requiredTokenCount);
  const nextBatch = tokens.slice(measuredTokens.length, batchEnd);
  const needsNextBatch =
    isBatchRequested || isSelectionUnmeasured || lines.length < MIN_MEASURED_LINE_COUNT;
  // The lines of a batch are committed on their own, before the next batch is rendered.
  const areLinesCommitted = useDeferredValue(measuredTokens) === measuredTokens;
  const getLineOffset = (lineIndex: number): number => headerSize.height + lineIndex * lineHeight;
  const selectedLineIndexes = selectedAyahNumber
    ? listAyahLineIndexes(lines, selectedAyahNumber)
    : [];
  const isSeeking = isSelectionUnmeasured && selectedLineIndexes.length === 0;
  const scrollProps = useScrollIntoView<MushafLineLayout>(
    getLineOffset(selectedLineIndexes[0] ?? 0),
    selectedLineIndexes.length * lineHeight,
  );

  function handleHeaderLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) {
      setHeaderSize(layout);
    }
  }

  function handleBatchMeasured(batch: MeasuredToken[]): void {
    setMeasuredTokens([...measuredTokens, ...batch]);
    setIsBatchRequested(false);
  }

  return (
    <View style={styles.container}>
      {lineWidth > 0 && nextBatch.length > 0 && needsNextBatch && areLinesCommitted && (
        <TokenMeasurer
          key={`${measuredTokens.length}-${batchEnd}`}
          tokens={nextBatch}
          onMeasured={handleBatchMeasured}
        />
      )}
      <FlatList
        {...scrollProps}
        data={lines}
        renderItem={({ item }) => (
          <MushafLine
            line={item}
            fontSize={fontSize}
            revealState={revealState}
            selectedAyahNumber={selectedAyahNumber}
            onAyahPress={onAyahPress}
          />
        )}
        getItemLayout={(_lines, index) => ({
          index,
          length: lineHeight,
          offset: getLineOffset(index),
        })}
        ListHeaderComponent={
          <View onLayout={handleHeaderLayout}>
            {header}
            {surah.basmala && lineWidth > 0 ? (
              <QuranText fontSize={Math.min(fontSize, headerSize.width / BASMALA_WIDTH)}>
                {surah.basmala}
              </QuranText>
            ) : null}
          </View>
        }
        ListFooterComponent={nextBatch.length === 0 ? <View>{footer}</View> : null}
        onEndReached={() => setIsBatchRequested(true)}
        onEndReachedThreshold={3}
        windowSize={7}
        nestedScrollEnabled
        style={isSeeking && styles.dimmedList}
        contentContainerStyle={styles.content}
      />
      {isSeeking && (
        <ActivityIndicator
          aria-label={commonCopy.loading}
          size="large"
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  dimmedList: { opacity: 0.2 },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
