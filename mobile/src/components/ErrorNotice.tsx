import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorMessage } from '../i18n/errors';
import { Notice } from './Notice';

/** Shows and announces a failed request in the user's words. Renders nothing for null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  const message = error && getErrorMessage(error);
  useAnnouncement(message);
  return message !== null && <Notice variant="error" message={message} />;
}
