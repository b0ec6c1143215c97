import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import type { Hadith, WeeklyEntry } from '../../../api/generated';
import { LanternArt } from '../../../components/art/LanternArt';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { commonCopy } from '../../../i18n/common';
import { hadithCopy } from '../../../i18n/hadith';
import { formatSource } from '../../../i18n/sources';
import { formatDate } from '../../../utils/dateFormat';

interface HadithArchiveProps {
  pastHadith: readonly Hadith[];
  hadithPractices: readonly WeeklyEntry[];
  onOpen: (weekNumber: number) => void;
}

export function HadithArchive({
  pastHadith,
  hadithPractices,
  onOpen,
}: HadithArchiveProps): ReactNode {
  function renderRow({ weekNumber, title, source }: Hadith): ReactNode {
    const practisedOn = hadithPractices.find(entry => entry.weekNumber === weekNumber)?.date;
    return (
      <ListRow
        key={weekNumber}
        leading={
          practisedOn ? (
            <IconTile icon={CheckCircleIcon} tone="primary" />
          ) : (
            <IconTile {...TOOL_APPEARANCE.hadith} />
          )
        }
        overline={commonCopy.formatWeek(weekNumber)}
        title={title}
        subtitle={
          practisedOn
            ? hadithCopy.formatLastPractised(formatDate(practisedOn, 'dayMonth'))
            : formatSource(source)
        }
        onPress={() => onOpen(weekNumber)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={hadithCopy.archive} />
      <ListGroup>
        {pastHadith.length > 0 ? (
          pastHadith.map(renderRow)
        ) : (
          <ListRow
            leading={<LanternArt width={64} />}
            title={hadithCopy.emptyArchiveTitle}
            subtitle={hadithCopy.emptyArchiveMessage}
          />
        )}
      </ListGroup>
    </>
  );
}
