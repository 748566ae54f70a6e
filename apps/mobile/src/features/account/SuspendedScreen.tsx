import { useTranslation } from 'react-i18next';
import { useProfile } from '@/api/profile';
import { Screen } from '@/features/common/Screen';
import { DeleteAccountRow } from '@/features/settings/DeleteAccountRow';
import { SignOutRow } from '@/features/settings/SignOutRow';
import { Wordmark } from '@/ui/artwork/Wordmark';
import { EmptyState } from '@/ui/Messages';
import { ScrollContent } from '@/ui/Scrollables';
import { PublicPageRow } from './PublicPageLinks';

export function SuspendedScreen() {
  const { t } = useTranslation();
  const { refetch } = useProfile();
  return (
    <Screen isRoot label={<Wordmark size="small" />}>
      <ScrollContent onRefresh={refetch}>
        <EmptyState title={t('account.suspended.title')} message={t('account.suspended.message')} />
        <PublicPageRow page="support" />
        <PublicPageRow page="terms" />
        <SignOutRow />
        <DeleteAccountRow />
      </ScrollContent>
    </Screen>
  );
}
