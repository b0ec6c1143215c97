import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../components/ListGroup';
import { Text } from '../../../components/Text';
import { reviewCopy } from '../../../i18n/week';
import { spacing } from '../../../theme';

export function ReviewAnswers({ answers }: { answers: readonly string[] }): ReactNode {
  return (
    <ListGroup>
      {reviewCopy.prompts.map(({ title }, promptIndex) => (
        <View key={title} style={styles.answer}>
          <Text role="heading" variant="captionStrong" color="primary">
            {title}
          </Text>
          <Text selectable>{answers[promptIndex]}</Text>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.xs, padding: spacing.lg },
});
