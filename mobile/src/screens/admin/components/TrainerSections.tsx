import type { ReactNode } from 'react';
import type { RosterStudent, Trainer } from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { PersonHeading } from '../../../components/PersonHeading';
import { SectionHeader } from '../../../components/SectionHeader';
import type { PagedQueryResult } from '../../../hooks/api/pagedQueryResult';
import { peopleCopy, trainerDetailCopy } from '../../../i18n/people';
import { studentsCopy } from '../../../i18n/students';
import { PalmGroveArt } from '../../students/art/PalmGroveArt';
import { AdminRoleSwitch } from './AdminRoleSwitch';
import { RemoveAccessButton } from './RemoveAccessButton';
import { Roster } from './Roster';

interface TrainerSectionsProps {
  trainer: Trainer;
  rosterQuery: PagedQueryResult<RosterStudent[]>;
}

export function TrainerSections({ trainer, rosterQuery }: TrainerSectionsProps): ReactNode {
  const { id, displayName, email, activeStudentCount, acceptingStudents } = trainer;
  const hasSignedIn = displayName !== '';
  return (
    <>
      <PersonHeading
        name={displayName || peopleCopy.notSignedIn}
        avatarName={displayName || email}
        detail={email}
      />
      <SectionHeader
        title={trainerDetailCopy.students}
        detail={
          hasSignedIn ? peopleCopy.formatLoad(activeStudentCount, acceptingStudents) : undefined
        }
      />
      <Roster
        query={rosterQuery}
        trainerId={id}
        emptyState={
          <EmptyState
            art={<PalmGroveArt width={180} />}
            title={studentsCopy.emptyTitle}
            message={
              hasSignedIn ? trainerDetailCopy.noStudents : trainerDetailCopy.noStudentsBeforeSignIn
            }
          />
        }
      />
      <SectionHeader title={trainerDetailCopy.access} />
      <AdminRoleSwitch trainer={trainer} />
      <RemoveAccessButton trainerId={id} />
    </>
  );
}
