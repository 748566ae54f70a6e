import { useTranslation } from 'react-i18next';
import { RULES } from '@/game/rules';
import { TextField } from '@/ui/TextField';

interface BibForm {
  values: { bib: string };
  editValues: (changes: { bib: string }) => void;
  getError: (name: 'bib', message: string) => string | undefined;
}

export function BibField({ form }: { form: BibForm }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('operator.startList.bib')}
      error={form.getError('bib', t('operator.form.range', { minimum: 1, maximum: RULES.MAX_BIB }))}
      value={form.values.bib}
      onChangeText={(bib) => form.editValues({ bib })}
      keyboardType="number-pad"
    />
  );
}
