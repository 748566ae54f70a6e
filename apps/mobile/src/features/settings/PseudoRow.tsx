import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/api/profile';
import { PseudoForm } from '@/features/account/PseudoForm';
import { showNotice } from '@/stores/notices';
import { MenuRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

export function PseudoRow() {
  const { t } = useTranslation();
  const pseudo = useProfile().data?.pseudo ?? undefined;
  const [isEditing, setIsEditing] = useState(false);

  function handleSaved() {
    setIsEditing(false);
    showNotice('success', t('account.pseudo.saved'));
  }

  return (
    <>
      <MenuRow
        icon="edit-2"
        title={t('account.pseudo.field')}
        subtitle={pseudo}
        onPress={() => setIsEditing(true)}
      />
      <Sheet isOpen={isEditing} onClose={() => setIsEditing(false)} title={t('account.pseudo.editTitle')}>
        <PseudoForm initialPseudo={pseudo} submitLabel={t('common.save')} onSaved={handleSaved} />
      </Sheet>
    </>
  );
}
