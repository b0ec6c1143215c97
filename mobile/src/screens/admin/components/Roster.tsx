import { useState, type ReactNode } from 'react';
import type { RosterStudent } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { NextPageButton } from '../../../components/NextPageButton';
import { QueryState } from '../../../components/QueryState';
import { Skeleton } from '../../../components/Skeleton';
import type { PagedQueryResult } from '../../../hooks/api/pagedQueryResult';
import { commonCopy } from '../../../i18n/common';
import { assignmentCopy } from '../../../i18n/people';
import { AssignmentSheet } from './AssignmentSheet';

interface RosterProps {
  query: PagedQueryResult<RosterStudent[]>;
  /** Omitted for the waiting list. */
  trainerId?: string;
  emptyState: ReactNode;
}

export function Roster({ query, trainerId, emptyState }: RosterProps): ReactNode {
  const [selectedStudent, setSelectedStudent] = useState<RosterStudent | null>(null);
  const actionLabel = trainerId ? assignmentCopy.reassign : assignmentCopy.assign;
  return (
    <>
      <QueryState query={query} skeleton={<Skeleton blocks={[140]} />}>
        {students =>
          students.length === 0 ? (
            emptyState
          ) : (
            <ListGroup>
              {students.map(student => (
                <ListRow
                  key={student.id}
                  leading={<Avatar name={student.displayName} />}
                  title={student.displayName}
                  subtitle={commonCopy.formatWeek(student.currentWeek)}
                  trailing={
                    <Button
                      label={actionLabel}
                      accessibilityLabel={assignmentCopy.formatAction(
                        actionLabel,
                        student.displayName,
                      )}
                      variant={trainerId ? 'secondary' : 'accent'}
                      size="small"
                      onPress={() => setSelectedStudent(student)}
                    />
                  }
                />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
      <NextPageButton query={query} />
      {selectedStudent && (
        <AssignmentSheet
          student={selectedStudent}
          currentTrainerId={trainerId}
          onClose={() => setSelectedStudent(null)}
        />
      )}
    </>
  );
}
