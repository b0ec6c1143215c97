import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StarShape } from '../../../components/art/StarShape';
import { Card } from '../../../components/Card';
import type { IconGlyph } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { spacing, TONES, useTheme, type Tone } from '../../../theme';

const TILE_SIZE = 36;
const BULLET_SIZE = 10;

export interface BulletCardProps {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  items: string[];
}

export function BulletCard({ icon, tone, title, items }: BulletCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
        <Text role="heading" variant="subheading" style={styles.text}>
          {title}
        </Text>
      </View>
      {items.map(item => (
        <View key={item} style={styles.item}>
          <StarShape
            size={BULLET_SIZE}
            color={colors[TONES[tone].foreground]}
            style={styles.bullet}
          />
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  item: { flexDirection: 'row', gap: spacing.md },
  bullet: { marginTop: 6, marginHorizontal: (TILE_SIZE - BULLET_SIZE) / 2 },
  text: { flex: 1 },
});
