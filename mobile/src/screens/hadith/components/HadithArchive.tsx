import type { ReactNode } from 'react';
import type { Hadith } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { usePracticeState } from '../../../hooks/api/usePracticeState';
import { commonCopy } from '../../../i18n/common';
import { hadithCopy } from '../../../i18n/hadith';
import { formatSource } from '../../../i18n/sources';
import { formatDate } from '../../../utils/dateFormat';

interface HadithArchiveProps {
  pastHadith: readonly Hadith[];
  onOpen: (weekNumber: number) => void;
  onShowCurrent: () => void;
}

export function HadithArchive({
  pastHadith,
  onOpen,
  onShowCurrent,
}: HadithArchiveProps): ReactNode {
  const hadithPractices = usePracticeState(state => state.hadithPractices);

  function renderRow({ weekNumber, title, source }: Hadith): ReactNode {
    const practisedOn = hadithPractices.find(entry => entry.weekNumber === weekNumber)?.date;
    return (
      <ListRow
        key={weekNumber}
        leading={
          practisedOn ? (
            <IconTile icon="check-circle" tone="primary" />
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

  return pastHadith.length > 0 ? (
    <ListGroup>{pastHadith.map(renderRow)}</ListGroup>
  ) : (
    <EmptyState
      {...hadithCopy.emptyArchive}
      action={<Button label={hadithCopy.showCurrent} variant="secondary" onPress={onShowCurrent} />}
    />
  );
}
