import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCreateLeague, useUpdateLeague } from '@/api/leagues';
import type { League } from '@/api/schema.generated';
import { SubmitButton } from '@/features/common/SubmitButton';
import { useMirroredState } from '@/features/common/useMirroredState';
import { isValidLeagueName } from '@/game/leagues';
import { playSuccessHaptic } from '@/ui/haptics';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { LeagueDescriptionField, LeagueNameField } from './LeagueFields';

interface LeagueValues {
  name: string;
  description: string;
}

interface LeagueFormProps {
  league: League | undefined;
  initialValues: LeagueValues;
  onChange: (values: LeagueValues) => void;
  onSaved: (league: League) => void;
}

function LeagueForm({ league, initialValues, onChange, onSaved }: LeagueFormProps) {
  const { t } = useTranslation();
  const [values, setValues] = useMirroredState(initialValues, onChange);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const createLeague = useCreateLeague();
  const updateLeague = useUpdateLeague();
  const { error, isPending } = league ? updateLeague : createLeague;
  const isNameValid = isValidLeagueName(values.name);

  function submitForm() {
    setHasSubmitted(true);
    if (!isNameValid || isPending) return;
    const options = { onSuccess: onSaved };
    if (league) updateLeague.mutate({ params: { path: { id: league.id } }, body: values }, options);
    else createLeague.mutate({ body: { name: values.name } }, options);
  }

  return (
    <Column inset gap="md">
      <LeagueNameField
        error={hasSubmitted && !isNameValid ? t('leagues.form.nameError') : undefined}
        value={values.name}
        onChangeText={(name) => setValues({ ...values, name })}
        onSubmitEditing={submitForm}
      />
      {league && (
        <LeagueDescriptionField
          value={values.description}
          onChangeText={(description) => setValues({ ...values, description })}
        />
      )}
      <SubmitButton
        label={t(league ? 'common.save' : 'leagues.form.create')}
        error={error}
        isLoading={isPending}
        onPress={submitForm}
      />
    </Column>
  );
}

interface LeagueFormSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The league to edit; without one, the sheet creates a league. */
  league?: League;
  onSaved?: (leagueId: string) => void;
}

/** Keeps what was typed when it is dismissed. */
export function LeagueFormSheet({ isOpen, onClose, league, onSaved }: LeagueFormSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<LeagueValues>();

  function handleSaved({ id }: League) {
    Keyboard.dismiss();
    playSuccessHaptic();
    setDraft(undefined);
    onClose();
    onSaved?.(id);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(league ? 'leagues.settings.edit' : 'leagues.form.createTitle')}
      message={league ? undefined : t('leagues.form.createMessage')}
    >
      <LeagueForm
        league={league}
        initialValues={draft ?? { name: league?.name ?? '', description: league?.description ?? '' }}
        onChange={setDraft}
        onSaved={handleSaved}
      />
    </Sheet>
  );
}
