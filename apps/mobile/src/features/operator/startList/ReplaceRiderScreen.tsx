import { useTranslation } from 'react-i18next';
import { useReplaceRider } from '@/api/operator/startLists';
import type { OperatorRider } from '@/api/schema.generated';
import { Banner } from '@/ui/Messages';
import { FormScreen } from '../common/FormScreen';
import { EntryLoader, type EntryParams, type LoadedEntry } from '../common/RaceLoader';
import { useForm } from '../common/useForm';
import { EntrantField } from './EntrantField';

function ReplaceRiderForm({ race, startList, entry }: LoadedEntry) {
  const { t } = useTranslation();
  const replaceRider = useReplaceRider(race.id, entry.riderId);
  const form = useForm<{ substitute: OperatorRider | null }>({ substitute: null }, (values) => ({
    substitute: values.substitute !== null,
  }));
  const { substitute } = form.values;

  function submitReplacement() {
    if (!substitute) return;
    replaceRider.mutate(substitute.id, { onSuccess: () => form.closeForm(t('operator.startList.saved')) });
  }

  return (
    <FormScreen
      label={race.name}
      title={t('operator.startList.replaceTitle', { name: entry.name })}
      form={form}
      mutation={replaceRider}
      submitLabel={t('operator.startList.replaceConfirm')}
      onSubmit={submitReplacement}
    >
      <Banner message={t('operator.startList.replaceMessage', { bib: entry.bib, name: entry.name })} />
      <EntrantField
        race={race}
        startList={startList}
        teamId={entry.teamId}
        label={t('operator.startList.substitute', { context: race.category })}
        error={form.getError('substitute', t('operator.form.choiceError'))}
        rider={substitute}
        onChange={(rider) => form.editValues({ substitute: rider })}
      />
    </FormScreen>
  );
}

export function ReplaceRiderScreen(params: EntryParams) {
  return <EntryLoader {...params}>{(data) => <ReplaceRiderForm {...data} />}</EntryLoader>;
}
