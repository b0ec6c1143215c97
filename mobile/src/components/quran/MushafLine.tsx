import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { RevealState } from '../../hooks/useRevealState';
import { quranCopy } from '../../i18n/quran';
import { createThemedStyles, spacing } from '../../theme';
import type { AyahSegment, MushafLineLayout } from '../../utils/mushafLayout';
import { MushafWord } from './MushafWord';

interface MushafLineProps {
  line: MushafLineLayout;
  fontSize: number;
  revealState: RevealState;
  selectedAyahNumber?: number | null;
  onAyahPress?: (ayahNumber: number) => void;
}

/** A screen reader gets one element per ayah: its first segment, labelled with the whole text. */
export const MushafLine = memo(function MushafLine({
  line,
  fontSize,
  revealState,
  selectedAyahNumber,
  onAyahPress,
}: MushafLineProps): ReactNode {
  const styles = useStyles();
  const gapStyle = { columnGap: line.wordGap * fontSize };

  function renderSegment({ ayah, tokens, isAyahStart }: AyahSegment): ReactNode {
    const isMasked = revealState.isItemMasked(ayah.number);
    const isSelected = ayah.number === selectedAyahNumber;
    const handlePress = isMasked ? revealState.revealItem : onAyahPress;
    return (
      <Pressable
        key={ayah.number}
        role={handlePress && 'button'}
        aria-label={
          isMasked
            ? quranCopy.formatHiddenAyahLabel(ayah.number)
            : quranCopy.formatAyahLabel(ayah.number, ayah.arabic)
        }
        accessibilityLanguage={isMasked ? undefined : 'ar'}
        aria-expanded={onAyahPress && isSelected}
        accessible={isAyahStart}
        aria-hidden={!isAyahStart}
        tabIndex={isAyahStart ? 0 : -1}
        onPress={() => handlePress?.(ayah.number)}
        style={({ pressed }) => [
          styles.segment,
          gapStyle,
          isAyahStart && styles.firstSegment,
          tokens.at(-1)?.isMarker && styles.lastSegment,
          pressed && handlePress && styles.pressedSegment,
          isSelected && styles.selectedSegment,
        ]}
      >
        {tokens.map((token, index) => (
          <MushafWord key={index} token={token} fontSize={fontSize} isMasked={isMasked} />
        ))}
      </Pressable>
    );
  }

  return <View style={[styles.line, gapStyle]}>{line.segments.map(renderSegment)}</View>;
});

const useStyles = createThemedStyles(colors => ({
  line: { flexDirection: 'row-reverse', justifyContent: 'center' },
  segment: {
    flexDirection: 'row-reverse',
    marginHorizontal: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  firstSegment: { borderTopRightRadius: spacing.sm, borderBottomRightRadius: spacing.sm },
  lastSegment: { borderTopLeftRadius: spacing.sm, borderBottomLeftRadius: spacing.sm },
  pressedSegment: { backgroundColor: colors.accentContainer },
  selectedSegment: { backgroundColor: colors.highlight },
}));
