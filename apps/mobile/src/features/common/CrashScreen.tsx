import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/Messages';
import { Screen } from './Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen isRoot>
      <EmptyState title={t('common.crashTitle')} message={t('common.crashMessage')}>
        <Button label={t('common.retry')} onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
