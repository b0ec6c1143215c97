import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StarShape } from '../../../components/art/StarShape';
import { Card } from '../../../components/Card';
import { Icon, type IconGlyph } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TONES, useTheme, type Tone } from '../../../theme';

interface EditorIntroProps {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  message: string;
}

/** Names what a form edits, in the colour that it has for students. */
export function EditorIntro({ icon, tone, title, message }: EditorIntroProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  return (
    <Card tone={tone} style={styles.card}>
      <StarShape size={130} color={colors[foreground]} style={styles.ornament} />
      <StarShape size={52} color={colors[foreground]}>
        <Icon glyph={icon} size={22} color={container} />
      </StarShape>
      <View style={styles.text}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  ornament: { position: 'absolute', top: -48, right: -44, opacity: 0.07 },
  text: { flex: 1 },
});
