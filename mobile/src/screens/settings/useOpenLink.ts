import { useServices, useShowToast } from '../../hooks/useRuntime';
import { settingsCopy } from '../../i18n/settings';

export function useOpenLink(): (url: string) => void {
  const { links } = useServices();
  const showToast = useShowToast();
  return url =>
    void links.openInAppBrowser(url).catch(() => showToast(settingsCopy.linkFailed, 'error'));
}
