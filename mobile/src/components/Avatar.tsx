import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, useTheme } from '../theme';
import { StarShape } from './art/StarShape';
import { Text } from './Text';

const AVATAR_TONES = ['pink', 'teal', 'accent', 'purple', 'blue', 'primary'] as const;
const HONORIFIC_PATTERN = /^(ustadh?ah?|ustazah?|shaykha|sister|dr|mrs|ms)\.?\s+/i;

/** The initial of `name`, after any honorific, on a star whose tone is derived from the name. */
export function Avatar({ name, size = 48 }: { name: string; size?: number }): ReactNode {
  const { colors } = useTheme();
  const [initial = '?'] = name.replace(HONORIFIC_PATTERN, '').toUpperCase();
  const checksum = Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const { foreground, container } =
    TONES[AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary'];
  return (
    <View aria-hidden>
      <StarShape size={size} color={colors[container]}>
        <Text
          variant={size > 56 ? 'title' : 'subheading'}
          color={foreground}
          allowFontScaling={false}
        >
          {initial}
        </Text>
      </StarShape>
    </View>
  );
}
