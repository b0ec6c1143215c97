import { canJoinSession, getIsoWeekStart, hasBookingNotice } from '@faseela/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Session } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { sessionsCopy } from '../../../i18n/sessions';
import { ThemeProvider } from '../../../theme';
import { convertToDate, convertToLocalDate } from '../../../utils/deviceDate';
import { formatSessionStart } from '../../../utils/sessionFormat';

interface ChangeTimeButtonProps {
  session: Session;
  now: Date;
  /** True inside a FeaturedSessionCard. */
  isFeatured?: boolean;
}

export function ChangeTimeButton({
  session,
  now,
  isFeatured = false,
}: ChangeTimeButtonProps): ReactNode {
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
  const button = (
    <Button
      label={sessionsCopy.changeTime}
      accessibilityLabel={sessionsCopy.formatChangeTime(formatSessionStart(startsAt))}
      icon="arrow-counter-clockwise"
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('SlotPicker', { sessionId: session.id, weekStart })}
    />
  );
  return isFeatured ? <ThemeProvider scheme="light">{button}</ThemeProvider> : button;
}
