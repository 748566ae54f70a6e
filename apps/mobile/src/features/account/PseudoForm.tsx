import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '@/api/profile';
import { useErrorMessage } from '@/features/common/useErrorMessage';
import { findPseudoFault } from '@/game/accountForms';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { TextField } from '@/ui/TextField';

interface PseudoFormProps {
  initialPseudo?: string;
  submitLabel: string;
  onSaved?: () => void;
}

export function PseudoForm({ initialPseudo = '', submitLabel, onSaved }: PseudoFormProps) {
  const { t } = useTranslation();
  const [pseudo, setPseudo] = useState(initialPseudo);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const updateProfile = useUpdateProfile();
  const saveError = useErrorMessage(updateProfile.error);
  const fault = findPseudoFault(pseudo);

  function changePseudo(text: string) {
    setPseudo(text);
    updateProfile.reset();
  }

  function submitPseudo() {
    setHasSubmitted(true);
    if (!fault) updateProfile.mutate({ body: { pseudo } }, { onSuccess: onSaved });
  }

  return (
    <Column inset gap="md">
      <TextField
        label={t('account.pseudo.field')}
        hint={t('account.pseudo.hint')}
        error={fault && hasSubmitted ? t(`account.pseudo.${fault}`) : saveError}
        value={pseudo}
        onChangeText={changePseudo}
        onSubmitEditing={submitPseudo}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label={submitLabel} isLoading={updateProfile.isPending} onPress={submitPseudo} />
    </Column>
  );
}
