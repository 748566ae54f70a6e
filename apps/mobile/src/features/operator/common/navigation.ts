import { router } from 'expo-router';
import { goBack } from '@/features/common/navigation';
import { showNotice } from '@/stores/notices';

export function goBackWithNotice(notice: string): void {
  showNotice('success', notice);
  goBack();
}

export function openResultEntry(stageId: string): void {
  router.push(`/operator/stages/${stageId}/result`);
}
