import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StudentDetail } from '../../../api/generated';
import { GateArt } from '../../../components/art/GateArt';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { QueryScreen } from '../../../components/QueryScreen';
import { Screen } from '../../../components/Screen';
import type { QueryResult } from '../../../hooks/api/queryResult';
import { studentDetailCopy } from '../../../i18n/students';

interface StudentQueryScreenProps {
  query: QueryResult<StudentDetail | null>;
  /** Returns a whole Screen. */
  children: (student: StudentDetail) => ReactNode;
}

/** The loading, error and reassigned states that every screen about one student shares. */
export function StudentQueryScreen({ query, children }: StudentQueryScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <QueryScreen
      title={studentDetailCopy.title}
      query={query}
      skeletonBlocks={[68, 50, 190, 88, 120]}
    >
      {student =>
        student ? (
          children(student)
        ) : (
          <Screen header={<Header title={studentDetailCopy.title} />}>
            <EmptyState
              art={<GateArt width={150} />}
              title={studentDetailCopy.unassignedTitle}
              message={studentDetailCopy.unassignedMessage}
              action={
                <Button
                  label={studentDetailCopy.backToStudents}
                  onPress={() =>
                    navigation.navigate('TrainerTabs', { screen: 'Students' }, { pop: true })
                  }
                />
              }
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
