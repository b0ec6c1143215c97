import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { PrivacyNote } from '../../components/PrivacyNote';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useProgramme } from '../../hooks/api/useProgramme';
import { commonCopy } from '../../i18n/common';
import { tasbihCopy } from '../../i18n/tasbih';
import type { ScreenProps } from '../../navigation/types';
import { DhikrPanel } from './components/DhikrPanel';
import { DhikrRow } from './components/DhikrRow';
import { NextDhikrRow } from './components/NextDhikrRow';

export function TasbihScreen({ route }: ScreenProps<'Tasbih'>): ReactNode {
  const { practiceItemId, targetCount } = route.params;
  const [dhikrId, setDhikrId] = useState(route.params.dhikrId);
  const [isListOpen, setIsListOpen] = useState(false);
  const programmeQuery = useProgramme();
  const adhkar = programmeQuery.data?.content.adhkar ?? [];
  const dhikr = adhkar.find(({ id }) => id === dhikrId) ?? adhkar[0];

  function handleSelect(selectedId: string): void {
    setDhikrId(selectedId);
    setIsListOpen(false);
  }

  return (
    <Screen
      header={
        <Header
          title={commonCopy.toolNames.tasbih}
          action={
            dhikr && (
              <IconButton
                icon="list-bullets"
                label={tasbihCopy.listTitle}
                onPress={() => setIsListOpen(true)}
              />
            )
          }
        />
      }
    >
      <QueryState query={programmeQuery} skeleton={<Skeleton blocks={[130, 340, 46, 68]} />}>
        {() =>
          dhikr && (
            <>
              <DhikrPanel
                key={dhikr.id}
                dhikr={dhikr}
                practiceItemId={practiceItemId}
                practiceTarget={dhikrId === route.params.dhikrId ? targetCount : undefined}
              />
              <NextDhikrRow adhkar={adhkar} currentDhikr={dhikr} onSelect={handleSelect} />
            </>
          )
        }
      </QueryState>
      {isListOpen && (
        <BottomSheet title={tasbihCopy.listTitle} onClose={() => setIsListOpen(false)}>
          {adhkar.map(item => (
            <DhikrRow
              key={item.id}
              dhikr={item}
              overline={item === dhikr ? tasbihCopy.current : undefined}
              onPress={() => handleSelect(item.id)}
            />
          ))}
          <PrivacyNote message={tasbihCopy.resetNote} />
        </BottomSheet>
      )}
    </Screen>
  );
}
