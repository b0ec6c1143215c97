import { PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import type { StudentSummary, WeekProgress } from '../api/generated';
import { studentsCopy } from '../i18n/students';
import { filterBySearch } from './searchText';

type StudentProgress = Pick<StudentSummary, 'currentWeek' | 'daysFinished'>;

export interface StudentSection {
  key: 'needsAttention' | 'onTrack';
  data: StudentSummary[];
}

/** Keeps the server's order within each section, and omits an empty section. */
export function groupStudents(
  students: readonly StudentSummary[],
  searchText: string,
): StudentSection[] {
  const matches = filterBySearch(students, searchText, student => [student.displayName]);
  const sections: StudentSection[] = [
    { key: 'needsAttention', data: matches.filter(student => student.attentionReason) },
    { key: 'onTrack', data: matches.filter(student => !student.attentionReason) },
  ];
  return sections.filter(section => section.data.length > 0);
}

export function formatStudentProgress({ currentWeek, daysFinished }: StudentProgress): string {
  if (daysFinished !== null) {
    return studentsCopy.formatOpenWeek(currentWeek, daysFinished);
  }
  return currentWeek === PROGRAMME_WEEK_COUNT
    ? studentsCopy.completed
    : studentsCopy.formatClosedWeek(currentWeek);
}

function getWeekState(
  { currentWeek, daysFinished }: StudentProgress,
  weekNumber: number,
): WeekProgress['state'] {
  if (weekNumber > currentWeek) {
    return 'locked';
  }
  return weekNumber === currentWeek && daysFinished !== null ? 'open' : 'closed';
}

export function listWeekStates(
  student: StudentProgress,
): Pick<WeekProgress, 'weekNumber' | 'state'>[] {
  return Array.from({ length: PROGRAMME_WEEK_COUNT }, (_, weekIndex) => ({
    weekNumber: weekIndex + 1,
    state: getWeekState(student, weekIndex + 1),
  }));
}
