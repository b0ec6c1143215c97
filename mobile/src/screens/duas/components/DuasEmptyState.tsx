import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { duaCopy } from '../../../i18n/duas';
import type { DuaFilter } from '../../../utils/duaFilter';

interface DuasEmptyStateProps {
  filter: DuaFilter;
  onShowAll: () => void;
}

export function DuasEmptyState({ filter, onShowAll }: DuasEmptyStateProps): ReactNode {
  return (
    <EmptyState
      {...(filter === 'memorized' ? duaCopy.noneMemorized : duaCopy.noMatch)}
      action={<Button label={duaCopy.showAll} variant="secondary" onPress={onShowAll} />}
    />
  );
}
