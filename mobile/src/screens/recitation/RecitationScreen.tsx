import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Header } from '../../components/Header';
import { HideWordsButton } from '../../components/HideWordsButton';
import { Screen } from '../../components/Screen';
import { useAudioSourceResolver, useRecordings } from '../../hooks/api/useRecordings';
import { useShowToast } from '../../hooks/useRuntime';
import { recitationCopy } from '../../i18n/recitation';
import type { ScreenProps } from '../../navigation/types';
import { DraftCard } from './components/DraftCard';
import { RecorderCard } from './components/RecorderCard';
import { RecordingList } from './components/RecordingList';
import { SurahTextCard } from './components/SurahTextCard';
import { usePlayer, type Player } from './usePlayer';
import { useRecorder } from './useRecorder';
import { useSurahNames } from './useSurahNames';

export function RecitationScreen({ route }: ScreenProps<'Recitation'>): ReactNode {
  const { surahId, practiceItemId } = route.params;
  const showToast = useShowToast();
  const getSurahName = useSurahNames();
  const recorder = useRecorder(surahId);
  const { recordings, serverQuery } = useRecordings();
  const player = usePlayer(
    recorder.draft ? [recorder.draft, ...recordings] : recordings,
    useAudioSourceResolver(),
  );
  const [isTextHidden, setIsTextHidden] = useState(false);
  const blockedPlayer: Player = {
    ...player,
    togglePlayback: () => showToast(recitationCopy.playbackBlocked, 'info'),
  };

  function handleStart(): void {
    player.stopPlayback();
    recorder.startRecording();
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={recitationCopy.formatTitle(getSurahName(surahId))}
          action={<HideWordsButton isHidden={isTextHidden} onChange={setIsTextHidden} />}
        />
      }
    >
      <SurahTextCard
        surahId={surahId}
        isHidden={isTextHidden}
        isExpanded={recorder.activeRecording !== null}
      />
      <RecordingList
        recordings={recordings.filter(recording => recording.surahId === surahId)}
        serverQuery={serverQuery}
        player={recorder.isBusy ? blockedPlayer : player}
        header={
          recorder.draft ? (
            <DraftCard
              draft={recorder.draft}
              stopReason={recorder.stopReason}
              practiceItemId={practiceItemId}
              player={player}
            />
          ) : (
            <RecorderCard recorder={recorder} onStart={handleStart} />
          )
        }
      />
      <DiscardGuard
        hasUnsavedChanges={recorder.isBusy || recorder.draft !== undefined}
        copy={recitationCopy.discardDialog}
        onDiscard={recorder.discardRecording}
      />
    </Screen>
  );
}
