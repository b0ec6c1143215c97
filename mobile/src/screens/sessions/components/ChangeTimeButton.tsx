import { canJoinSession, getIsoWeekStart, hasBookingNotice } from '@faseela/domain';
import { useNavigation } from '@react-navigation/native';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import type { ReactNode } from 'react';
import type { Session } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { sessionsCopy } from '../../../i18n/sessions';
import { convertToDate, convertToLocalDate } from '../../../utils/deviceDate';
import { formatSessionStart } from '../../../utils/sessionFormat';

export function ChangeTimeButton({ session, now }: { session: Session; now: Date }): ReactNode {
  const navigation = useNavigation();
  const startsAt = convertToDate(session.startsAt);
  if (canJoinSession(startsAt, now)) {
    return null;
  }
  if (!hasBookingNotice(startsAt, now)) {
    return (
      <Text variant="caption" align="center">
        {sessionsCopy.changeClosed}
      </Text>
    );
  }
  const weekStart = getIsoWeekStart(convertToLocalDate(startsAt));
  return (
    <Button
      label={sessionsCopy.changeTime}
      accessibilityLabel={sessionsCopy.formatChangeTime(formatSessionStart(startsAt))}
      icon={ArrowCounterClockwiseIcon}
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('SlotPicker', { sessionId: session.id, weekStart })}
    />
  );
}
