import { useTranslation } from 'react-i18next';
import { resolveApiUrl } from '@/api/address';
import { useAdapters } from '@/device/adapters';
import { useFormat } from '@/i18n/useFormat';
import { MenuRow } from '@/ui/ListRow';
import { TextLink } from '@/ui/TextLink';

const PAGE_ICONS = { support: 'life-buoy', terms: 'file-text', privacy: 'shield' } as const;

type PublicPage = keyof typeof PAGE_ICONS;

/** Returns a function that opens one of the API's pages in the app's language. */
function useOpenPage(page: PublicPage): () => void {
  const { inAppBrowser } = useAdapters();
  const { locale } = useFormat();
  return () => void inAppBrowser.openUrl(resolveApiUrl(`/${page}?lang=${locale}`));
}

export function PublicPageLink({ page }: { page: PublicPage }) {
  const { t } = useTranslation();
  return <TextLink label={t(`account.pages.${page}`)} onPress={useOpenPage(page)} />;
}

export function PublicPageRow({ page }: { page: PublicPage }) {
  const { t } = useTranslation();
  return <MenuRow icon={PAGE_ICONS[page]} title={t(`account.pages.${page}`)} onPress={useOpenPage(page)} />;
}
