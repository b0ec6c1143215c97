import { MAX_ACTIVE_INVITE_CODES } from '@faseela/domain';
import type { ReactNode } from 'react';
import type { InviteCode } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FadeIn } from '../../../components/FadeIn';
import { Text } from '../../../components/Text';
import { useCreateInviteCode } from '../../../hooks/api/useInvites';
import { useNow } from '../../../hooks/useNow';
import { inviteCopy } from '../../../i18n/invite';
import { InviteCodeCard } from './InviteCodeCard';

export function InviteCodeList({ inviteCodes }: { inviteCodes: InviteCode[] }): ReactNode {
  const creation = useCreateInviteCode();
  const now = useNow();
  const activeCodes = inviteCodes.filter(({ expiresAt }) => new Date(expiresAt) > now);
  const hasCodes = activeCodes.length > 0;
  const isLimitReached = activeCodes.length >= MAX_ACTIVE_INVITE_CODES;

  return (
    <>
      {activeCodes.map(inviteCode => (
        <FadeIn key={inviteCode.code}>
          <InviteCodeCard {...inviteCode} />
        </FadeIn>
      ))}
      <ErrorNotice error={creation.error} />
      <Button
        label={hasCodes ? inviteCopy.createAnotherCode : inviteCopy.createCode}
        variant={hasCodes ? 'secondary' : 'primary'}
        icon="plus"
        disabled={isLimitReached}
        isLoading={creation.isPending}
        onPress={() => creation.submit(undefined)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {isLimitReached ? inviteCopy.limitHint : inviteCopy.codeHint}
      </Text>
    </>
  );
}
