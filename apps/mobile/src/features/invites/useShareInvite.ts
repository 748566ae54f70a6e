import { useTranslation } from 'react-i18next';
import type { League } from '@/api/schema.generated';
import { useAdapters } from '@/device/adapters';
import { showNotice } from '@/stores/notices';

/** Returns a function that opens the system's share sheet with the league's code and link. */
export function useShareInvite({ name, code, inviteUrl }: League): () => void {
  const { t } = useTranslation();
  const { shareSheet } = useAdapters();
  return function shareInvite() {
    shareSheet
      .shareText(t('leagues.invite.shareText', { name, code, url: inviteUrl }))
      .catch(() => showNotice('error', t('leagues.invite.shareFailed', { code })));
  };
}
