import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/device/adapters';
import { showNotice } from '@/stores/notices';

export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { inAppBrowser } = useAdapters();
  return (url) => void inAppBrowser.openUrl(url).catch(() => showNotice('error', t('chat.linkFailed')));
}
