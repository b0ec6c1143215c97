import { CHECK_IN_QUESTION_IDS } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StudentDetail } from '../../../api/generated';
import { ListGroup } from '../../../components/ListGroup';
import { PrivacyNote } from '../../../components/PrivacyNote';
import { Text } from '../../../components/Text';
import { checkInCopy, formatCheckInAnswer } from '../../../i18n/onboarding';
import { studentDetailCopy } from '../../../i18n/students';
import { spacing } from '../../../theme';

export function CheckInSection({ student }: { student: StudentDetail }): ReactNode {
  return (
    <>
      <ListGroup>
        {CHECK_IN_QUESTION_IDS.map(questionId => (
          <View key={questionId} accessible style={styles.answer}>
            <Text variant="captionStrong" color="primary">
              {checkInCopy.questions[questionId].title}
            </Text>
            <Text>{formatCheckInAnswer(questionId, student.checkInAnswers[questionId] ?? '')}</Text>
          </View>
        ))}
      </ListGroup>
      <PrivacyNote message={studentDetailCopy.answersPrivacy} />
    </>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
