import type { ReactNode } from 'react';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { useProgramme } from '../../hooks/api/useProgramme';
import { practiseCopy } from '../../i18n/practise';
import { ToolGrid } from './components/ToolGrid';
import { SKELETON_BLOCKS, styles } from './PractiseScreen.styles';

export function PractiseScreen(): ReactNode {
  const programmeQuery = useProgramme();
  return (
    <Screen
      header={<TabHeader title={practiseCopy.title} subtitle={practiseCopy.subtitle} />}
      onRefresh={programmeQuery.refetch}
    >
      <QueryState
        query={programmeQuery}
        skeleton={<Skeleton blocks={SKELETON_BLOCKS} style={styles.grid} />}
      >
        {programme => <ToolGrid programme={programme} />}
      </QueryState>
    </Screen>
  );
}
