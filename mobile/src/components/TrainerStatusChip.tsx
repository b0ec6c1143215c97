import type { TrainerNoteStatus } from '@faseela/domain';
import type { ReactNode } from 'react';
import { trainerStatusCopy } from '../i18n/trainerStatus';
import type { Tone } from '../theme';
import { Chip } from './Chip';

const TONE_BY_STATUS: Record<TrainerNoteStatus, Tone> = {
  thriving: 'primary',
  steady: 'blue',
  needs_support: 'orange',
};

export function TrainerStatusChip({ status }: { status: TrainerNoteStatus }): ReactNode {
  return (
    <Chip icon="plant" tone={TONE_BY_STATUS[status]} label={trainerStatusCopy[status].label} />
  );
}
