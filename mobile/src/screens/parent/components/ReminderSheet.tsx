import { useState, type ReactNode } from 'react';
import { hasErrorCode } from '../../../api/apiError';
import type { LinkedStudent } from '../../../api/generated';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { IconTile } from '../../../components/IconTile';
import { OptionCard } from '../../../components/OptionCard';
import { OptionGroup } from '../../../components/OptionGroup';
import { Text } from '../../../components/Text';
import { useSendReminder } from '../../../hooks/api/useFamily';
import { useServices, useShowToast } from '../../../hooks/useRuntime';
import { familyCopy } from '../../../i18n/family';
import { REMINDER_PRESETS } from '../../../i18n/notifications';
import { EnvelopeArt } from '../../auth/art/EnvelopeArt';

const APPEARANCE_BY_PRESET_ID = {
  1: { icon: 'plant', tone: 'teal' },
  2: { icon: 'heart', tone: 'pink' },
  3: { icon: 'hand-heart', tone: 'purple' },
} as const;

interface ReminderSheetProps {
  student: LinkedStudent;
  onClose: () => void;
}

export function ReminderSheet({ student, onClose }: ReminderSheetProps): ReactNode {
  const { studentId, displayName, remainingReminderCount } = student;
  const [presetId, setPresetId] = useState<number>(REMINDER_PRESETS[0].id);
  const sending = useSendReminder(studentId);
  const { haptics } = useServices();
  const showToast = useShowToast();
  const isLimitReached = remainingReminderCount === 0;
  const copy = familyCopy.reminder;

  function sendReminder(): void {
    sending.submit(presetId, {
      onSuccess: () => {
        haptics.playSuccess();
        showToast(copy.formatSent(displayName));
        onClose();
      },
      onError: error => {
        if (hasErrorCode(error, 'not_found')) {
          showToast(copy.formatUnlinked(displayName), 'info');
          onClose();
        }
      },
    });
  }

  const footer = (
    <>
      {!isLimitReached && <ErrorNotice error={sending.error} />}
      <Button
        label={copy.send}
        icon="heart"
        disabled={isLimitReached}
        isLoading={sending.isPending}
        onPress={sendReminder}
      />
      <Text variant="captionStrong" color="textSecondary" align="center">
        {copy.formatRemaining(remainingReminderCount)}
      </Text>
    </>
  );

  return (
    <BottomSheet title={copy.title} onClose={onClose} footer={footer}>
      {isLimitReached ? (
        <EmptyState {...copy.limitReached} art={<EnvelopeArt width={150} />} />
      ) : (
        <>
          <Text color="textSecondary">{copy.formatPrompt(displayName)}</Text>
          <OptionGroup label={copy.title}>
            {REMINDER_PRESETS.map(({ id, message }) => (
              <OptionCard
                key={id}
                title={message}
                leading={<IconTile {...APPEARANCE_BY_PRESET_ID[id]} size={38} />}
                isSelected={id === presetId}
                onPress={() => setPresetId(id)}
              />
            ))}
          </OptionGroup>
        </>
      )}
    </BottomSheet>
  );
}
