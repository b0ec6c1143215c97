import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { spacing } from '../theme';
import { Text } from './Text';

/** Below this window height the art would push the answer under the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_ART = 740;

interface PromptProps {
  /** Hidden in a short window and while the keyboard is open. */
  art?: ReactNode;
  overline?: string;
  title: string;
  hint: string;
}

/** The centred question at the top of a one-question screen. */
export function Prompt({ art, overline, title, hint }: PromptProps): ReactNode {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isArtVisible = height >= MIN_WINDOW_HEIGHT_FOR_ART && !isKeyboardVisible;
  return (
    <View style={styles.prompt}>
      {art && isArtVisible ? <View style={styles.art}>{art}</View> : null}
      {overline ? (
        <Text variant="label" color="accentText" align="center">
          {overline}
        </Text>
      ) : null}
      <Text role="heading" aria-live="polite" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  art: { alignItems: 'center' },
});
