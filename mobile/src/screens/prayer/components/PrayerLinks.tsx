import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { usePrayerSchedule } from '../../../hooks/usePrayerSchedule';
import { commonCopy } from '../../../i18n/common';
import { prayerCopy } from '../../../i18n/prayer';
import { useQiblaTileStatus } from '../../qibla/useQiblaTileStatus';

export function PrayerLinks(): ReactNode {
  const navigation = useNavigation();
  const { hasLocation } = usePrayerSchedule();
  const qiblaStatus = useQiblaTileStatus();
  return (
    <ListGroup>
      {hasLocation && (
        <ListRow
          leading={<IconTile icon="calendar-dots" tone="blue" />}
          {...prayerCopy.timetable}
          onPress={() => navigation.navigate('PrayerTimetable')}
        />
      )}
      {hasLocation && (
        <ListRow
          leading={<IconTile icon="bell" tone="accent" />}
          {...prayerCopy.reminders}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      )}
      <ListRow
        leading={<IconTile {...TOOL_APPEARANCE.qibla} />}
        title={commonCopy.toolNames.qibla}
        subtitle={qiblaStatus}
        onPress={() => navigation.navigate('Qibla')}
      />
    </ListGroup>
  );
}
