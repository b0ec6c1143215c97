import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Skeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { useStudentList } from '../../hooks/api/useStudents';
import { useUser } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useRuntime';
import { studentsCopy } from '../../i18n/students';
import { convertToLocalDate } from '../../utils/deviceDate';
import { formatHijriDate } from '../../utils/hijriCalendar';
import { groupStudents } from '../../utils/studentSummary';
import { PalmGroveArt } from './art/PalmGroveArt';
import { StudentSections } from './components/StudentSections';
import { styles } from './StudentsScreen.styles';

export function StudentsScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const hijriDate = formatHijriDate(today, useUser().hijriOffset);
  const [searchText, setSearchText] = useState('');
  const listQuery = useStudentList(searchText !== '');
  const { studentCount = 0, nearbySessionTimes = [] } = listQuery.data ?? {};
  const todaySessionCount = nearbySessionTimes.filter(
    time => convertToLocalDate(time) === today,
  ).length;
  const hasStudents = studentCount > 0;

  const emptyState = hasStudents ? (
    <EmptyState
      title={studentsCopy.noMatchTitle}
      message={studentsCopy.noMatchMessage}
      action={
        <Button
          label={studentsCopy.clearSearch}
          variant="secondary"
          onPress={() => setSearchText('')}
        />
      }
    />
  ) : (
    <EmptyState
      art={<PalmGroveArt width={230} />}
      title={studentsCopy.emptyTitle}
      message={studentsCopy.emptyMessage}
      action={
        <Button
          label={studentsCopy.emptyAction}
          onPress={() => navigation.navigate('TrainerTabs', { screen: 'Availability' })}
        />
      }
    />
  );

  return (
    <Screen
      isScrollable={!listQuery.data}
      header={<TabHeader title={studentsCopy.title} subtitle={hijriDate} />}
    >
      {hasStudents && (
        <View style={styles.search}>
          <SearchField
            label={studentsCopy.search}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <QueryState query={listQuery} skeleton={<Skeleton blocks={[52, 68, 68, 68, 68]} />}>
        {({ items }) => (
          <StudentSections
            sections={groupStudents(items, searchText)}
            summary={studentsCopy.formatSummary(studentCount, todaySessionCount)}
            query={listQuery}
            emptyState={emptyState}
          />
        )}
      </QueryState>
    </Screen>
  );
}
