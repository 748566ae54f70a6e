import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCreateLeague, useUpdateLeague } from '@/api/leagues';
import type { League } from '@/api/schema.generated';
import { SubmitButton } from '@/features/common/SubmitButton';
import { isValidLeagueName } from '@/game/leagues';
import { RULES } from '@/game/rules';
import { playSuccessHaptic } from '@/ui/haptics';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

interface LeagueFields {
  name: string;
  description: string;
}

interface LeagueFormProps {
  league: League | undefined;
  initialFields: LeagueFields;
  onChange: (fields: LeagueFields) => void;
  onSaved: (league: League) => void;
}

// A sheet's content renders one commit after its parent, so a field controlled from outside can lose keystrokes.
function LeagueForm({ league, initialFields, onChange, onSaved }: LeagueFormProps) {
  const { t } = useTranslation();
  const [fields, setFields] = useState(initialFields);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const createLeague = useCreateLeague();
  const updateLeague = useUpdateLeague();
  const { error, isPending } = league ? updateLeague : createLeague;
  const isNameValid = isValidLeagueName(fields.name);

  function changeFields(changes: Partial<LeagueFields>) {
    setFields({ ...fields, ...changes });
    onChange({ ...fields, ...changes });
  }

  function submitForm() {
    setHasSubmitted(true);
    if (!isNameValid || isPending) return;
    const options = { onSuccess: onSaved };
    if (league) updateLeague.mutate({ params: { path: { id: league.id } }, body: fields }, options);
    else createLeague.mutate({ body: { name: fields.name } }, options);
  }

  return (
    <Column inset gap="md">
      <TextField
        label={t('leagues.form.name')}
        hint={t('leagues.form.nameHint')}
        error={hasSubmitted && !isNameValid ? t('leagues.form.nameError') : undefined}
        value={fields.name}
        onChangeText={(name) => changeFields({ name })}
        onSubmitEditing={submitForm}
        maxLength={RULES.MAX_LEAGUE_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      {league && (
        <TextField
          multiline
          label={t('leagues.form.description')}
          hint={t('leagues.form.descriptionHint')}
          value={fields.description}
          onChangeText={(description) => changeFields({ description })}
          maxLength={RULES.MAX_LEAGUE_DESCRIPTION_LENGTH}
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
  const [draft, setDraft] = useState<LeagueFields>();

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
        initialFields={draft ?? { name: league?.name ?? '', description: league?.description ?? '' }}
        onChange={setDraft}
        onSaved={handleSaved}
      />
    </Sheet>
  );
}
