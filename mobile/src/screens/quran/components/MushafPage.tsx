import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Surah } from '../../../api/generated';
import { MushafText } from '../../../components/quran/MushafText';
import { QURAN_FONT_SIZES, readerStore } from '../../../store/readerStore';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { SurahHeading } from './SurahHeading';

interface MushafPageProps {
  surah: Surah;
  isHidden: boolean;
  selectedAyahNumber: number | null;
  onAyahPress: (ayahNumber: number) => void;
  /** Follows the last ayah. */
  action: ReactNode;
}

export function MushafPage({ surah, action, ...textProps }: MushafPageProps): ReactNode {
  const styles = useStyles();
  const textSize = readerStore.useSelector(state => state.quranTextSize);
  return (
    <View style={styles.outerFrame}>
      <View style={styles.innerFrame}>
        <MushafText
          {...textProps}
          surah={surah}
          fontSize={QURAN_FONT_SIZES[textSize]}
          header={<SurahHeading arabicName={surah.arabicName} />}
          footer={action ? <View style={styles.action}>{action}</View> : null}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  outerFrame: {
    flex: 1,
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.accentShadow,
    backgroundColor: colors.background,
  },
  innerFrame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.control - spacing.xs - 1,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  action: { alignItems: 'center', paddingTop: spacing.lg, paddingBottom: spacing.sm },
}));
