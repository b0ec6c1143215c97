import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../i18n/errors';
import { Notice } from './Notice';

/** Shows and announces a failed request in the user's words. Renders nothing for null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(getErrorMessage(error));
    }
  }, [error]);
  return error && <Notice variant="error" message={getErrorMessage(error)} />;
}
