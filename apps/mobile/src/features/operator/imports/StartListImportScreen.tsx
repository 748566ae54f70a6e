import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOperatorRace } from '@/api/operator/races';
import type { Race } from '@/api/schema.generated';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { isFilled } from '@/game/operator/fields';
import { EMPTY_START_LIST_DRAFT } from '@/game/operator/startListDraft';
import { useForm } from '../common/useForm';
import { ImportForm } from './ImportForm';
import { StartListImportPreview } from './StartListImportPreview';

function StartListImport({ race }: { race: Race }) {
  const { t } = useTranslation();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const form = useForm(EMPTY_START_LIST_DRAFT, ({ csv }) => ({ csv: isFilled(csv) }));
  if (isPreviewing)
    return <StartListImportPreview race={race} form={form} onEdit={() => setIsPreviewing(false)} />;
  return (
    <ImportForm
      kind="startListImport"
      label={race.name}
      form={form}
      text={form.values.csv}
      error={form.getError('csv', t('operator.paste.emptyText'))}
      onChangeText={(csv) => form.editValues(csv === '' ? EMPTY_START_LIST_DRAFT : { csv })}
      onPreview={() => setIsPreviewing(true)}
    />
  );
}

export function StartListImportScreen({ raceId }: { raceId: string }) {
  const raceQuery = useOperatorRace(raceId);
  return raceQuery.data ? <StartListImport race={raceQuery.data} /> : <FallbackScreen query={raceQuery} />;
}
