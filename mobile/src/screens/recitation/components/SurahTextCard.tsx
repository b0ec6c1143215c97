import { memo, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MushafText } from '../../../components/quran/MushafText';
import { calculateQuranLineHeight } from '../../../components/quran/QuranText';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useSurah } from '../../../hooks/api/useSurah';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { commonCopy } from '../../../i18n/common';
import { recitationCopy } from '../../../i18n/recitation';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { BottomFade } from '../art/BottomFade';

const FONT_SIZE = 22;
const MIN_LINE_COUNTS = { collapsed: 2, expanded: 3 };
/** A partly visible line shows that the text scrolls. */
const PARTIAL_LINE_FRACTION = 0.7;
/** The window height that is left for everything else; `collapsed` includes the first recordings. */
const RESERVED_HEIGHTS = { collapsed: 640, expanded: 490 };
const SKELETON_LINES = [24, 24, 24];

interface SurahTextCardProps {
  surahId: number;
  isHidden: boolean;
  isExpanded: boolean;
}

/** Memoized, because playback renders the screen several times a second. Its content scrolls. */
export const SurahTextCard = memo(function SurahTextCard({
  surahId,
  isHidden,
  isExpanded,
}: SurahTextCardProps): ReactNode {
  const styles = useStyles();
  const { data: surah, error, refetch } = useSurah(surahId);
  const windowHeight = useWindowDimensions().height;
  const isTextLarge = useIsTextLarge();
  // With large text, an expanded card would push the stop button off the screen.
  const mode = isExpanded && !isTextLarge ? 'expanded' : 'collapsed';
  const lineHeight = calculateQuranLineHeight(FONT_SIZE);
  const lineCount = Math.round((windowHeight - RESERVED_HEIGHTS[mode]) / lineHeight);
  const height = (Math.max(lineCount, MIN_LINE_COUNTS[mode]) + PARTIAL_LINE_FRACTION) * lineHeight;

  return (
    <View style={[styles.card, { height }]}>
      {surah && <MushafText surah={surah} fontSize={FONT_SIZE} isHidden={isHidden} />}
      {surah && <BottomFade />}
      {!surah && !error && <Skeleton blocks={SKELETON_LINES} style={styles.fallback} />}
      {!surah && error && (
        <ScrollView contentContainerStyle={styles.fallback}>
          <Text variant="caption" color="textSecondary" align="center">
            {recitationCopy.textUnavailable}
          </Text>
          <TextButton label={commonCopy.retry} onPress={() => void refetch()} />
        </ScrollView>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  fallback: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
