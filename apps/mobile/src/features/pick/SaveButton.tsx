import { useTranslation } from 'react-i18next';
import type { Selection } from '@/api/schema.generated';
import { Button } from '@/ui/Button';

interface SaveButtonProps {
  selection: Selection | undefined;
  isSaving: boolean;
  onSave: (selection: Selection) => void;
}

export function SaveButton({ selection, isSaving, onSave }: SaveButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      label={selection ? t('pick.save', { name: selection.shortName }) : t('pick.choose')}
      disabled={!selection}
      isLoading={isSaving}
      onPress={() => selection && onSave(selection)}
    />
  );
}
