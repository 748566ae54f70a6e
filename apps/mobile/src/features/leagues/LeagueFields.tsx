import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { RULES } from '@/game/rules';
import { TextField } from '@/ui/TextField';

type LeagueFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export function LeagueNameField(props: LeagueFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('leagues.form.name')}
      hint={t('leagues.form.nameHint')}
      maxLength={RULES.MAX_LEAGUE_NAME_LENGTH}
      autoCapitalize="words"
      returnKeyType="done"
      {...props}
    />
  );
}

export function LeagueDescriptionField(props: LeagueFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      label={t('leagues.form.description')}
      hint={t('leagues.form.descriptionHint')}
      maxLength={RULES.MAX_LEAGUE_DESCRIPTION_LENGTH}
      {...props}
    />
  );
}
