import { DAYS_PER_WEEK } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StudentDetail } from '../../../api/generated';
import { progressCopy } from '../../../i18n/progress';
import { studentDetailCopy } from '../../../i18n/students';
import { spacing } from '../../../theme';
import { listWeekStates } from '../../../utils/studentSummary';
import { ProgrammeCard } from '../../progress/components/ProgrammeCard';
import { StatCard } from '../../progress/components/StatCard';
import { WeekGrid } from '../../progress/components/WeekGrid';
import { SharedRecordings } from '../../recitation/components/SharedRecordings';
import { NextSessionRow } from './NextSessionRow';
import { ReviewRow } from './ReviewRow';
import { TrainerNoteCard } from './TrainerNoteCard';

export function OverviewSection({ student }: { student: StudentDetail }): ReactNode {
  const { daysFinished } = student;
  const unreadReview = student.reviews.find(review => !review.isRead);
  return (
    <>
      {unreadReview && <ReviewRow variant="card" studentId={student.id} review={unreadReview} />}
      <ProgrammeCard weekNumber={student.currentWeek} overallPercent={student.overallPercent} />
      <View style={styles.stats}>
        {daysFinished !== null && (
          <StatCard
            icon="check-circle"
            tone="primary"
            value={`${daysFinished}/${DAYS_PER_WEEK}`}
            label={progressCopy.daysThisWeek}
          />
        )}
        <StatCard icon="fire" tone="orange" value={student.streak} label={progressCopy.dayStreak} />
      </View>
      <NextSessionRow student={student} />
      <TrainerNoteCard student={student} />
      <WeekGrid title={studentDetailCopy.weeksTitle} weeks={listWeekStates(student)} />
      <SharedRecordings studentId={student.id} />
    </>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
