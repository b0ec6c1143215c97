import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Dua } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { formatSource } from '../../../i18n/sources';
import { spacing } from '../../../theme';
import { DuaWording } from './DuaWording';

const MAX_ARCH_RADIUS = 175;

export function DuaCard({ dua, isHidden }: { dua: Dua; isHidden: boolean }): ReactNode {
  const { width } = useWindowDimensions();
  const archRadius = Math.min(width / 2 - spacing.gutter, MAX_ARCH_RADIUS);
  return (
    <>
      <Card
        tone="pink"
        style={[styles.arch, { borderTopLeftRadius: archRadius, borderTopRightRadius: archRadius }]}
      >
        <Icon glyph={TOOL_APPEARANCE.dua.icon} size={40} color="pink" />
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {dua.title}
        </Text>
        <DuaWording wording={dua} isHidden={isHidden} />
        <Text variant="reading" align="center">
          {dua.meaning}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {formatSource(dua.source)}
        </Text>
      </Card>
      {dua.feminine && (
        <Card>
          <Text role="heading" variant="label" color="textSecondary" align="center">
            {dua.feminine.label}
          </Text>
          <DuaWording wording={dua.feminine} isHidden={isHidden} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  arch: { alignItems: 'center', paddingTop: 40, paddingBottom: spacing.xl },
  title: { paddingHorizontal: spacing.md },
});
