import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SceneCard } from '../../../components/SceneCard';
import { Text } from '../../../components/Text';
import { sessionsCopy } from '../../../i18n/sessions';
import { spacing } from '../../../theme';
import { PlannerArt } from '../art/PlannerArt';

export function SessionsIntro(): ReactNode {
  return (
    <SceneCard contentStyle={styles.content}>
      <View style={styles.text}>
        <Text variant="heading">{sessionsCopy.introTitle}</Text>
        <Text variant="caption">{sessionsCopy.intro}</Text>
      </View>
      <PlannerArt width={124} />
    </SceneCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xs, paddingBottom: spacing.xxl },
});
