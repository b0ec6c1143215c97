import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import type { Surah } from '../../api/generated';
import { useRevealState } from '../../hooks/useRevealState';
import { spacing } from '../../theme';
import {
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

/** Tokens are measured in batches. A small first batch makes every surah open equally fast. */
const FIRST_TOKEN_BATCH_SIZE = 20;
const TOKEN_BATCH_SIZE = 60;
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

  const batchSize = measuredTokens.length === 0 ? FIRST_TOKEN_BATCH_SIZE : TOKEN_BATCH_SIZE;
  const nextBatch = tokens.slice(measuredTokens.length, measuredTokens.length + batchSize);
  // The last line of the selected ayah also holds the start of the following ayah.
  const isSelectionUnmeasured = nextBatch.some(
    token => selectedAyahNumber && token.ayah.number <= selectedAyahNumber + 1,
  );
  const needsNextBatch =
    isBatchRequested || isSelectionUnmeasured || lines.length < MIN_MEASURED_LINE_COUNT;
  // The lines of a batch are committed on their own, before the next batch is rendered.
  const areLinesCommitted = useDeferredValue(measuredTokens) === measuredTokens;
  const getLineOffset = (lineIndex: number): number => headerSize.height + lineIndex * lineHeight;
  const selectedLineIndexes = selectedAyahNumber
    ? listAyahLineIndexes(lines, selectedAyahNumber)
    : [];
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
          key={measuredTokens.length}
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
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
