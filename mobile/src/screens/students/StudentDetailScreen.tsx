import { useState, type ReactNode } from 'react';
import { Header } from '../../components/Header';
import { PersonHeading } from '../../components/PersonHeading';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStudentDetail } from '../../hooks/api/useStudents';
import { progressCopy } from '../../i18n/progress';
import { studentDetailCopy } from '../../i18n/students';
import type { ScreenProps } from '../../navigation/types';
import { formatDate } from '../../utils/dateFormat';
import { CheckInSection } from './components/CheckInSection';
import { OverviewSection } from './components/OverviewSection';
import { ReviewsSection } from './components/ReviewsSection';
import { StudentQueryScreen } from './components/StudentQueryScreen';

const SECTION_NAMES = ['overview', 'reviews', 'checkIn'] as const;

const COMPONENT_BY_SECTION = {
  overview: OverviewSection,
  reviews: ReviewsSection,
  checkIn: CheckInSection,
};

export function StudentDetailScreen({ route }: ScreenProps<'StudentDetail'>): ReactNode {
  const studentQuery = useStudentDetail(route.params.studentId);
  const [sectionName, setSectionName] = useState<(typeof SECTION_NAMES)[number]>('overview');
  const Section = COMPONENT_BY_SECTION[sectionName];
  return (
    <StudentQueryScreen query={studentQuery}>
      {student => (
        <Screen
          header={<Header title={studentDetailCopy.title} />}
          onRefresh={studentQuery.refetch}
        >
          <PersonHeading
            name={student.displayName}
            detail={progressCopy.formatStartDate(formatDate(student.startDate, 'dayMonth'))}
          />
          <SegmentedControl
            label={studentDetailCopy.sectionsLabel}
            options={SECTION_NAMES.map(value => ({
              value,
              label: studentDetailCopy.sections[value],
            }))}
            value={sectionName}
            onChange={setSectionName}
          />
          <Section student={student} />
        </Screen>
      )}
    </StudentQueryScreen>
  );
}
