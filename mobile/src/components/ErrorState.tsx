import type { ReactNode } from 'react';
import { commonCopy } from '../i18n/common';
import { getErrorMessage } from '../i18n/errors';
import { OasisArt } from './art/OasisArt';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      art={<OasisArt width={180} />}
      title={commonCopy.loadFailedTitle}
      message={getErrorMessage(error)}
      action={<Button label={commonCopy.retry} variant="secondary" onPress={onRetry} />}
    />
  );
}
