import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon } from '../../../components/Icon';
import { recitationCopy } from '../../../i18n/recitation';
import type { PlaybackStatus } from '../../../services/audioPlayer';
import { createThemedStyles, radii, sizes, useTheme } from '../../../theme';

interface PlayButtonProps {
  recordingName: string;
  status: PlaybackStatus | null;
  onPress: () => void;
}

export function PlayButton({ recordingName, status, onPress }: PlayButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLoading = status?.state === 'loading';
  const isPlaying = isLoading || status?.state === 'playing';
  const formatLabel = isPlaying ? recitationCopy.formatPause : recitationCopy.formatPlay;
  return (
    <Pressable
      role="button"
      aria-label={formatLabel(recordingName)}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, status && styles.open, pressed && styles.pressed]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.onPrimary} />
      ) : (
        <Icon
          glyph={isPlaying ? 'pause' : 'play'}
          size={22}
          color={status ? 'onPrimary' : 'purple'}
        />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.purpleContainer,
  },
  open: { backgroundColor: colors.purple },
  pressed: { opacity: 0.7, transform: [{ translateY: 2 }] },
}));
