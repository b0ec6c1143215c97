import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Session } from '../../../api/generated';
import { GradientFill } from '../../../components/art/GradientFill';
import { StarShape } from '../../../components/art/StarShape';
import { gradients, overlayColors, radii, spacing, ThemeProvider } from '../../../theme';
import { formatSessionCountdown } from '../../../utils/sessionFormat';
import { JoinButton } from './JoinButton';
import { SessionHeading } from './SessionHeading';

interface FeaturedSessionCardProps {
  /** A session that has not ended. */
  session: Session;
  now: Date;
  missingLinkMessage: string;
  children?: ReactNode;
  footer?: ReactNode;
}

/** The countdown and the join button of a session, on a background that is dark in both themes. */
export function FeaturedSessionCard({
  session,
  now,
  missingLinkMessage,
  children,
  footer,
}: FeaturedSessionCardProps): ReactNode {
  return (
    <ThemeProvider scheme="dark">
      <View style={styles.card}>
        <GradientFill stops={gradients.celebration} />
        <StarShape size={150} color={overlayColors.ornament} style={styles.ornament} />
        <View style={styles.content}>
          <SessionHeading
            startsAt={session.startsAt}
            variant="featured"
            overline={formatSessionCountdown(session.startsAt, now)}
          />
          {children}
          <JoinButton session={session} now={now} missingLinkMessage={missingLinkMessage} />
          {footer}
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  ornament: { position: 'absolute', top: -36, right: -34 },
  content: { gap: spacing.md, padding: spacing.lg },
});
