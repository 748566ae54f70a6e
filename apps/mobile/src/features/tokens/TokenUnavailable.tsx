import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { Banner } from '@/ui/Messages';

/** Says why a token cannot be played in the selected league. */
export function TokenUnavailable({ message, onClose }: { message: string; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Column inset gap="sm">
      <Banner color="textSecondary" message={message} />
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </Column>
  );
}
