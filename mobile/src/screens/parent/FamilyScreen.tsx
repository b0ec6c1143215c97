import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { PrivacyNote } from '../../components/PrivacyNote';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { useLinkedStudents } from '../../hooks/api/useFamily';
import { useUser } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useRuntime';
import { familyCopy } from '../../i18n/family';
import { formatHijriDate } from '../../utils/hijriCalendar';
import { PermissionOffer } from '../notifications/components/PermissionCard';
import { AddStudentSheet } from './components/AddStudentSheet';
import { FamilyDuaCard } from './components/FamilyDuaCard';
import { FamilyEmptyState } from './components/FamilyEmptyState';
import { ParentViewCard } from './components/ParentViewCard';
import { ReminderButton } from './components/ReminderButton';

export function FamilyScreen(): ReactNode {
  const studentsQuery = useLinkedStudents();
  const subtitle = formatHijriDate(useToday(), useUser().hijriOffset);
  const [isAddingStudent, setIsAddingStudent] = useState(false);
  const [codeText, setCodeText] = useState('');
  return (
    <Screen
      header={<TabHeader title={familyCopy.title} subtitle={subtitle} />}
      onRefresh={studentsQuery.refetch}
    >
      <QueryState query={studentsQuery} skeleton={<Skeleton blocks={[270, 270, 54]} />}>
        {students =>
          students.length === 0 ? (
            <FamilyEmptyState onAddStudent={() => setIsAddingStudent(true)} />
          ) : (
            <>
              {students.map(student => (
                <ParentViewCard
                  key={student.studentId}
                  parentView={student}
                  action={<ReminderButton student={student} />}
                />
              ))}
              <Button
                label={familyCopy.addStudent}
                icon="plus"
                variant="secondary"
                onPress={() => setIsAddingStudent(true)}
              />
              <PermissionOffer />
              <FamilyDuaCard />
            </>
          )
        }
      </QueryState>
      <PrivacyNote message={familyCopy.privacyNote} />
      {isAddingStudent && (
        <AddStudentSheet
          codeText={codeText}
          onChangeCodeText={setCodeText}
          onClose={() => setIsAddingStudent(false)}
        />
      )}
    </Screen>
  );
}
