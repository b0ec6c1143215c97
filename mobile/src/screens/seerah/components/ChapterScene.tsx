import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SeerahChapter } from '../../../api/generated';
import { StarField } from '../../../components/art/StarField';
import { SceneCard } from '../../../components/SceneCard';
import { spacing, ThemeProvider, useTheme, useWidthScale } from '../../../theme';
import { isNightScene, selectSeerahScene } from '../../../utils/seerahScenes';
import { SceneArt } from '../art/SceneArt';

/** A night scene has the dark sky in both themes. */
export function ChapterScene({ chapter }: { chapter: SeerahChapter }): ReactNode {
  const { isDark } = useTheme();
  const widthScale = useWidthScale();
  const scene = selectSeerahScene(chapter);
  const isNight = isNightScene(scene);
  return (
    <ThemeProvider scheme={isDark || isNight ? 'dark' : 'light'}>
      <SceneCard contentStyle={styles.content}>
        {isNight && <StarField />}
        <SceneArt scene={scene} width={230 * widthScale} />
      </SceneCard>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.xs },
});
