import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';

export function HowToPlayButton() {
  const { t } = useTranslation();
  return (
    <Button variant="secondary" label={t('howToPlay.title')} onPress={() => router.push('/how-to-play')} />
  );
}
