import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import type { WeekEditorData } from '../../../hooks/api/useWeekEditing';
import { weekEditorCopy } from '../../../i18n/programme';
import { selectSurahOptions } from '../../../utils/contentOptions';

export function WeekReadings({ week, content }: WeekEditorData): ReactNode {
  const navigation = useNavigation();
  const params = { weekNumber: week.number };
  const surahNames = selectSurahOptions(content, week.surahIds).map(option => option.title);
  return (
    <>
      <SectionHeader title={weekEditorCopy.readingsTitle} />
      <ListGroup>
        <ListRow
          leading={<IconTile {...TOOL_APPEARANCE.quran} />}
          overline={weekEditorCopy.surahs}
          title={surahNames.join(', ') || weekEditorCopy.notAdded}
          onPress={() => navigation.navigate('OverviewEditor', params)}
        />
        <ListRow
          leading={<IconTile {...TOOL_APPEARANCE.hadith} />}
          overline={weekEditorCopy.hadith}
          title={week.hadith?.title ?? weekEditorCopy.notAdded}
          onPress={() => navigation.navigate('HadithEditor', params)}
        />
        <ListRow
          leading={<IconTile {...TOOL_APPEARANCE.seerah} />}
          overline={weekEditorCopy.seerahChapter}
          title={week.seerahChapter?.title ?? weekEditorCopy.notAdded}
          onPress={() => navigation.navigate('ChapterEditor', params)}
        />
      </ListGroup>
    </>
  );
}
