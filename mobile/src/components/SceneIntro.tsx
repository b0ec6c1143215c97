import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { spacing, useWidthScale } from '../theme';
import type { ArtProps } from './art/ArtCanvas';
import { SceneCard } from './SceneCard';
import { Text } from './Text';

interface SceneIntroProps {
  title: string;
  message: string;
  art: ComponentType<ArtProps>;
  /** Shown below `message`. */
  children?: ReactNode;
}

/** Introduces a screen: two lines of text beside a drawing, which large text replaces. */
export function SceneIntro({ title, message, art: Art, children }: SceneIntroProps): ReactNode {
  const widthScale = useWidthScale();
  const isTextLarge = useIsTextLarge();
  return (
    <SceneCard contentStyle={styles.content}>
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption">{message}</Text>
        {children}
      </View>
      {!isTextLarge && <Art width={132 * widthScale} />}
    </SceneCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  text: {
    flex: 1,
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingBottom: spacing.xxl + spacing.xs,
  },
});
