import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StarShape } from '../../../components/art/StarShape';
import { Icon } from '../../../components/Icon';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { gradients, radii, spacing, useTheme, useWidthScale } from '../../../theme';
import type { TimelineEntry } from '../../../utils/seerahChapters';
import { isNightScene, selectSeerahScene } from '../../../utils/seerahScenes';
import { SceneArt } from '../art/SceneArt';

const THUMBNAIL_SIZE = 60;
const SCENE_ASPECT_RATIO = 5 / 3;

const BADGE_APPEARANCE = {
  read: { icon: 'check', fill: 'accent', foreground: 'onAccent' },
  current: { icon: 'book-open-text', fill: 'primary', foreground: 'onPrimary' },
  unread: { icon: 'book-open-text', fill: 'highlight', foreground: 'accentText' },
  locked: { icon: 'lock-key', fill: 'disabled', foreground: 'textSecondary' },
} as const;

/** A thumbnail of the chapter's scene, with its status as a badge. Large text leaves only the badge. */
export function TimelineNode({ status, chapter }: Omit<TimelineEntry, 'weekNumber'>): ReactNode {
  const { colors, isDark } = useTheme();
  const isTextLarge = useIsTextLarge();
  const size = THUMBNAIL_SIZE * useWidthScale();
  const { icon, fill, foreground } = BADGE_APPEARANCE[status];
  const scene = chapter ? selectSeerahScene(chapter) : 'desert';
  const skyColor = isDark || isNightScene(scene) ? gradients.dusk[1] : gradients.day[0];
  const badge = (
    <StarShape size={28} color={colors[fill]}>
      <Icon glyph={icon} size={13} color={foreground} />
    </StarShape>
  );

  if (isTextLarge) {
    return badge;
  }
  return (
    <View>
      <View
        style={[
          styles.thumbnail,
          { width: size, height: size, backgroundColor: skyColor },
          status === 'locked' && styles.lockedThumbnail,
        ]}
      >
        <View style={styles.scene}>
          <SceneArt scene={scene} width={size * SCENE_ASPECT_RATIO} />
        </View>
      </View>
      <View style={styles.badge}>{badge}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  lockedThumbnail: { opacity: 0.5 },
  // Moves the curved edge of the ground out of the thumbnail.
  scene: { top: spacing.xs },
  badge: { position: 'absolute', top: -spacing.sm, left: -spacing.sm },
});
