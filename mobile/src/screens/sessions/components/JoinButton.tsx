import { canJoinSession } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Session } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { sessionsCopy } from '../../../i18n/sessions';
import { spacing, ThemeProvider } from '../../../theme';
import { convertToDate } from '../../../utils/deviceDate';
import { formatJoinTime } from '../../../utils/sessionFormat';

interface JoinButtonProps {
  session: Session;
  now: Date;
  missingLinkMessage: string;
}

export function JoinButton({ session, now, missingLinkMessage }: JoinButtonProps): ReactNode {
  const openLink = useOpenLink();
  const { joinUrl } = session;
  const startsAt = convertToDate(session.startsAt);
  const isEnabled = joinUrl !== null && canJoinSession(startsAt, now);
  return (
    <View style={styles.container}>
      <ThemeProvider scheme="light">
        <Button
          label={sessionsCopy.join}
          icon="video-camera"
          variant="accent"
          disabled={!isEnabled}
          onPress={() => joinUrl && openLink(joinUrl)}
        />
      </ThemeProvider>
      {!isEnabled && (
        <Text variant="caption" align="center">
          {joinUrl ? formatJoinTime(session.startsAt) : missingLinkMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
