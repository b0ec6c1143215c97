import type { ReactNode } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { usePrayerSchedule } from '../../../hooks/usePrayerSchedule';
import { useToday } from '../../../hooks/useRuntime';
import { prayerPauseCopy } from '../../../i18n/prayer';
import { prayerPauseStore } from '../../../store/prayerPauseStore';
import { endPrayerPause } from '../../../utils/prayerPause';

export function PauseCard(): ReactNode {
  const today = useToday();
  const { isPaused } = usePrayerSchedule();
  const setPause = prayerPauseStore.useSetState();
  return (
    <ListGroup>
      <SwitchRow
        title={prayerPauseCopy.title}
        subtitle={isPaused ? prayerPauseCopy.activeDescription : prayerPauseCopy.description}
        value={isPaused}
        onChange={shouldPause =>
          setPause(pause => (shouldPause ? { startDate: today } : endPrayerPause(pause, today)))
        }
      />
    </ListGroup>
  );
}
