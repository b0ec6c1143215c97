import { PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LanternArt } from '../../../components/art/LanternArt';
import { PalmArt } from '../../../components/art/PalmArt';
import { ListRow } from '../../../components/ListRow';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { pathCopy } from '../../../i18n/path';
import type { Programme } from '../../../utils/programme';
import { TodayCard } from './TodayCard';

export function NextStepCard({
  programme: { path, openWeek, completedPracticeIds },
}: {
  programme: Programme;
}): ReactNode {
  const navigation = useNavigation();
  // The card does not scroll, so with large text it keeps only its title.
  const isTextLarge = useIsTextLarge();
  if (openWeek) {
    return <TodayCard openWeek={openWeek} completedPracticeIds={completedPracticeIds} />;
  }
  if (path.status === 'completed') {
    return (
      <ListRow
        variant="card"
        leading={!isTextLarge && <PalmArt stageNumber={4} width={60} />}
        title={pathCopy.completed}
        subtitle={isTextLarge ? undefined : pathCopy.completedMessage}
        onPress={() => navigation.navigate('Celebration', { weekNumber: PROGRAMME_WEEK_COUNT })}
      />
    );
  }
  return (
    <ListRow
      variant="card"
      leading={!isTextLarge && <LanternArt width={60} />}
      title={pathCopy.comingSoon}
      subtitle={isTextLarge ? undefined : pathCopy.comingSoonMessage}
    />
  );
}
