import { useState, type ReactNode } from 'react';
import { LanternArt } from '../../components/art/LanternArt';
import { CompletionButton } from '../../components/CompletionButton';
import { Header } from '../../components/Header';
import { HideWordsButton } from '../../components/HideWordsButton';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { NotFoundState } from '../../components/NotFoundState';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SwitchRow } from '../../components/SwitchRow';
import { useContent } from '../../hooks/api/useContent';
import { useEnqueueAction, usePracticeState } from '../../hooks/api/usePracticeState';
import { useServices, useToday } from '../../hooks/useRuntime';
import { commonCopy } from '../../i18n/common';
import { duaCopy } from '../../i18n/duas';
import type { ScreenProps } from '../../navigation/types';
import { formatDate } from '../../utils/dateFormat';
import { DuaCard } from './components/DuaCard';

export function DuaScreen({ route }: ScreenProps<'Dua'>): ReactNode {
  const { duaId, practiceItemId } = route.params;
  const { haptics } = useServices();
  const today = useToday();
  const contentQuery = useContent();
  const enqueueAction = useEnqueueAction();
  const duaState = usePracticeState(state => state.duaStates.find(entry => entry.duaId === duaId));
  const [isHidden, setIsHidden] = useState(false);
  const dua = contentQuery.data?.duas.find(entry => entry.id === duaId);
  const memorizedOn = duaState?.memorizedOn;

  function handleMemorizedChange(memorized: boolean): void {
    enqueueAction({ type: 'dua_memorized', duaId, memorized });
    haptics.playTap();
  }

  return (
    <Screen
      header={
        <Header
          title={dua ? duaCopy.filterNames[dua.category] : commonCopy.toolNames.dua}
          action={dua && <HideWordsButton isHidden={isHidden} onChange={setIsHidden} />}
        />
      }
      footer={
        dua && (
          <CompletionButton
            label={duaCopy.practisedToday}
            confirmation={duaCopy.practisedConfirmation}
            result={{ type: 'dua', duaId }}
            practiceItemId={practiceItemId}
            isRecorded={duaState?.lastPractisedOn === today}
            onRecord={() => enqueueAction({ type: 'dua_practice', duaId })}
          />
        )
      }
    >
      <QueryState query={contentQuery} skeleton={<Skeleton blocks={[340, 130]} />}>
        {() =>
          dua ? (
            <>
              <DuaCard dua={dua} isHidden={isHidden} />
              {dua.note ? <Notice message={dua.note} /> : null}
              <ListGroup>
                <SwitchRow
                  leading={<IconTile icon="check-circle" tone="primary" />}
                  title={duaCopy.memorized}
                  subtitle={
                    memorizedOn
                      ? duaCopy.formatMemorizedSince(formatDate(memorizedOn, 'dayMonth'))
                      : duaCopy.notMemorizedHint
                  }
                  value={Boolean(memorizedOn)}
                  onChange={handleMemorizedChange}
                />
              </ListGroup>
            </>
          ) : (
            <NotFoundState
              art={<LanternArt width={140} />}
              title={duaCopy.missingTitle}
              message={duaCopy.missingMessage}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
