import { commonCopy } from '../i18n/common';
import { useServices, useShowToast } from './useRuntime';

/** Returns a function that opens `url` in the in-app browser and reports a failure as a toast. */
export function useOpenLink(): (url: string) => void {
  const { links } = useServices();
  const showToast = useShowToast();
  return url =>
    void links.openInAppBrowser(url).catch(() => showToast(commonCopy.linkFailed, 'error'));
}
