import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextButton } from '../../../components/TextButton';
import { useServices } from '../../../hooks/useRuntime';
import { commonCopy } from '../../../i18n/common';
import { recitationCopy } from '../../../i18n/recitation';
import type { Recorder } from '../useRecorder';
import { CardHeading } from './CardHeading';
import { RecordButton } from './RecordButton';
import { RecordingMonitor } from './RecordingMonitor';

interface RecorderCardProps {
  recorder: Recorder;
  onStart: () => void;
}

export function RecorderCard({ recorder, onStart }: RecorderCardProps): ReactNode {
  const { haptics, links } = useServices();
  const { activeRecording, failure, stopRecording } = recorder;
  const heading = (
    <CardHeading
      {...recitationCopy.recorderStates[failure ?? 'ready']}
      isAlert={failure !== null}
    />
  );

  function handlePress(): void {
    haptics.playTap();
    if (activeRecording) {
      stopRecording('manual');
    } else {
      onStart();
    }
  }

  if (failure === 'permissionDenied') {
    return (
      <Card tone="purple">
        {heading}
        <Button label={commonCopy.openSettings} onPress={() => void links.openSystemSettings()} />
        <TextButton label={commonCopy.retry} color="purple" onPress={onStart} />
      </Card>
    );
  }
  return (
    <Card tone="purple">
      {activeRecording ? (
        <RecordingMonitor recording={activeRecording} onStop={stopRecording} />
      ) : (
        heading
      )}
      <RecordButton isRecording={activeRecording !== null} onPress={handlePress} />
    </Card>
  );
}
