import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMuteRace } from '@/api/notifications';
import { useRaces } from '@/api/races';
import { useRaceText } from '@/features/races/useRaceText';
import { MenuRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { PreferenceSwitch } from './PreferenceSwitch';

export function MutedRacesRow({ mutedRaceIds }: { mutedRaceIds: string[] }) {
  const { t } = useTranslation();
  const { formatRaceDates } = useRaceText();
  const [isOpen, setIsOpen] = useState(false);
  const muteRace = useMuteRace();
  const races = useRaces().data?.races.filter(({ status }) => status !== 'finished') ?? [];
  if (races.length === 0) return null;
  const count = races.filter(({ id }) => mutedRaceIds.includes(id)).length;

  return (
    <>
      <MenuRow
        icon="bell"
        title={t('account.notifications.races.title')}
        subtitle={
          count === 0
            ? t('account.notifications.races.all')
            : t('account.notifications.races.muted', { count })
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        label={t('account.notifications.title')}
        title={t('account.notifications.races.title')}
        message={t('account.notifications.races.message')}
      >
        {races.map((race) => (
          <PreferenceSwitch
            key={race.id}
            title={race.name}
            subtitle={`${t(`races.categories.${race.category}`)} · ${formatRaceDates(race)}`}
            storedValue={!mutedRaceIds.includes(race.id)}
            saveValue={(isFollowed) =>
              muteRace.mutateAsync({ params: { path: { id: race.id } }, body: { isMuted: !isFollowed } })
            }
          />
        ))}
      </Sheet>
    </>
  );
}
