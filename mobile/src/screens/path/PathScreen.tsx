import type { ReactNode } from 'react';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useProgramme } from '../../hooks/api/useProgramme';
import { NextStepCard } from './components/NextStepCard';
import { PathHeader } from './components/PathHeader';
import { PathList } from './components/PathList';
import { SKELETON_BLOCKS, styles } from './PathScreen.styles';

export function PathScreen(): ReactNode {
  const programmeQuery = useProgramme();
  const { data, refetch } = programmeQuery;
  return (
    <Screen
      extendsUnderStatusBar
      isScrollable={!data}
      background="pathBackground"
      contentStyle={data && styles.list}
      header={<PathHeader />}
      footer={data && <NextStepCard programme={data} />}
    >
      <QueryState
        query={programmeQuery}
        skeleton={<Skeleton blocks={SKELETON_BLOCKS} style={styles.skeleton} />}
      >
        {programme => <PathList programme={programme} onRefresh={refetch} />}
      </QueryState>
    </Screen>
  );
}
