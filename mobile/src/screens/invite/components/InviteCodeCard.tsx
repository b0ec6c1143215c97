import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { InviteCode } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SubmissionDialog } from '../../../components/SubmissionDialog';
import { Text } from '../../../components/Text';
import { useRevokeInviteCode } from '../../../hooks/api/useInvites';
import { useServices, useShowToast } from '../../../hooks/useRuntime';
import { inviteCopy } from '../../../i18n/invite';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormat';

export function InviteCodeCard({ code, expiresAt }: InviteCode): ReactNode {
  const styles = useStyles();
  const { links } = useServices();
  const showToast = useShowToast();
  const revocation = useRevokeInviteCode();
  const [isConfirming, setIsConfirming] = useState(false);
  const expiry = inviteCopy.formatExpiry(
    formatDate(expiresAt, 'weekday'),
    formatDate(expiresAt, 'time'),
  );

  function shareCode(): void {
    links
      .shareText(inviteCopy.formatShareMessage(code, expiry))
      .catch(() => showToast(inviteCopy.shareFailed, 'error'));
  }

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={inviteCopy.formatCodeLabel(code)}
        style={styles.cells}
      >
        {code.split('').map((character, index) => (
          <View key={index} style={styles.cell}>
            <Text variant="title" maxFontSizeMultiplier={1.2}>
              {character}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {expiry}
      </Text>
      <View style={styles.actions}>
        <Button
          label={inviteCopy.share}
          accessibilityLabel={inviteCopy.formatShareLabel(code)}
          size="small"
          style={styles.action}
          onPress={shareCode}
        />
        <Button
          label={inviteCopy.revoke}
          accessibilityLabel={inviteCopy.formatRevokeLabel(code)}
          size="small"
          variant="secondaryDanger"
          style={styles.action}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <SubmissionDialog
          {...inviteCopy.revokeDialog}
          submission={revocation}
          input={code}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  cells: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.accentContainer,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '48%' },
}));
