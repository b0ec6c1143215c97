import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MeasuredToken, MushafToken } from '../../utils/mushafLayout';
import { MushafWord } from './MushafWord';

/** Large, so that rounding to whole pixels is negligible. */
const REFERENCE_FONT_SIZE = 64;

interface TokenMeasurerProps {
  /** Must not change while the component is mounted. */
  tokens: readonly MushafToken[];
  onMeasured: (tokens: MeasuredToken[]) => void;
}

/** Lays `tokens` out invisibly and reports their widths in em. */
export function TokenMeasurer({ tokens, onMeasured }: TokenMeasurerProps): ReactNode {
  const widthsRef = useRef(new Map<number, number>());

  function recordWidth(tokenIndex: number, width: number): void {
    const widths = widthsRef.current;
    // A view that is not displayed reports a width of 0.
    if (width === 0 || widths.has(tokenIndex)) {
      return;
    }
    widths.set(tokenIndex, width / REFERENCE_FONT_SIZE);
    if (widths.size === tokens.length) {
      onMeasured(tokens.map((token, index) => ({ ...token, width: widths.get(index) ?? 0 })));
    }
  }

  return (
    <View aria-hidden style={styles.container}>
      {tokens.map((token, index) => (
        <View
          key={index}
          onLayout={event => recordWidth(index, event.nativeEvent.layout.width)}
          style={styles.token}
        >
          <MushafWord token={token} fontSize={REFERENCE_FONT_SIZE} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    width: REFERENCE_FONT_SIZE * 10,
    opacity: 0,
    pointerEvents: 'none',
  },
  token: { position: 'absolute' },
});
