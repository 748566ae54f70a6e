import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveJerseyWinners } from '@/api/operator/races';
import type { JerseyKey } from '@/api/schema.generated';
import { Jersey } from '@/ui/artwork/Jersey';
import { Banner } from '@/ui/Messages';
import { FormScreen } from '../common/FormScreen';
import { PublicationScreen } from '../common/PublicationScreen';
import { type LoadedRace, RaceLoader } from '../common/RaceLoader';
import { SelectField } from '../common/SelectField';
import { StartListSearch } from '../common/StartListSearch';
import { useForm } from '../common/useForm';

function JerseyWinnersForm({ race, startList, onPublished }: LoadedRace & { onPublished: () => void }) {
  const { t } = useTranslation();
  const saveWinners = useSaveJerseyWinners(race.id);
  const form = useForm<Partial<Record<JerseyKey, string>>>(
    Object.fromEntries(race.jerseyWinners.map(({ jersey, riderId }) => [jersey, riderId])),
  );
  const isRacing = race.stages.length === 0 || race.stages.some(({ status }) => status === 'open');

  return (
    <FormScreen
      label={race.name}
      title={t('operator.jerseyWinners.title')}
      subtitle={t('operator.jerseyWinners.message')}
      form={form}
      mutation={saveWinners}
      submitLabel={t('operator.jerseyWinners.publish')}
      isSubmitDisabled={!form.isDirty}
      onSubmit={() => saveWinners.mutate(form.values, { onSuccess: onPublished })}
    >
      {isRacing && (
        <Banner icon="alert-triangle" color="accentText" message={t('operator.jerseyWinners.stillRacing')} />
      )}
      {race.jerseys.map((jersey) => {
        const winnerId = form.values[jersey];
        return (
          <SelectField<string>
            key={jersey}
            label={t(`operator.race.jerseys.${jersey}`)}
            text={startList.entries.find(({ riderId }) => riderId === winnerId)?.name}
            leading={<Jersey color={race.jerseyColors[jersey]} size={44} />}
            onChange={(riderId) => form.editValues({ [jersey]: riderId })}
            onClear={() => form.editValues({ [jersey]: undefined })}
            renderChoices={(selectRider) => (
              <StartListSearch raceId={race.id} selectedId={winnerId} onSelect={selectRider} />
            )}
          />
        );
      })}
    </FormScreen>
  );
}

export function JerseyWinnersScreen({ raceId }: { raceId: string }) {
  const [isPublished, setIsPublished] = useState(false);
  return (
    <RaceLoader raceId={raceId}>
      {({ race, startList }) =>
        isPublished ? (
          <PublicationScreen race={race} label={race.name} />
        ) : (
          <JerseyWinnersForm race={race} startList={startList} onPublished={() => setIsPublished(true)} />
        )
      }
    </RaceLoader>
  );
}
