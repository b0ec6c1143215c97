import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { EditableWeek } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { weekEditorCopy } from '../../../i18n/programme';
import { listDayPractices } from '../../../utils/programme';
import { DayTabs } from '../../week/components/DayTabs';

export function DayPractices({ week }: { week: EditableWeek }): ReactNode {
  const navigation = useNavigation();
  const [dayIndex, setDayIndex] = useState(1);
  const practices = listDayPractices(week, dayIndex);
  const requiredMinutes = practices
    .filter(practice => practice.required)
    .reduce((total, practice) => total + practice.minutes, 0);

  function openEditor(practiceId?: number): void {
    navigation.navigate('PracticeEditor', { weekNumber: week.number, dayIndex, practiceId });
  }

  return (
    <>
      <SectionHeader
        title={weekEditorCopy.daysTitle}
        detail={weekEditorCopy.formatDayMinutes(requiredMinutes)}
      />
      <DayTabs selectedDayIndex={dayIndex} isDayFinished={() => false} onSelect={setDayIndex} />
      {week.incompleteDayIndexes.includes(dayIndex) && (
        <Notice variant="warning" message={weekEditorCopy.incompleteDay} />
      )}
      {practices.length > 0 && (
        <ListGroup>
          {practices.map(({ id, type, label, minutes, required }) => (
            <ListRow
              key={id}
              leading={<IconTile {...TOOL_APPEARANCE[type]} />}
              title={label}
              subtitle={weekEditorCopy.formatPracticeDetail(required, minutes)}
              onPress={() => openEditor(id)}
            />
          ))}
        </ListGroup>
      )}
      <Button
        label={weekEditorCopy.addPractice}
        icon="plus"
        variant="secondary"
        onPress={() => openEditor()}
      />
    </>
  );
}
