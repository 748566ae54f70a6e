import { useTranslation } from 'react-i18next';
import { useRaces } from '@/api/races';
import { sortByRelevance } from '@/game/races';
import { RadioRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { RaceSummary } from './RaceSummary';

interface RaceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selectedId: string;
  onSelect: (raceId: string) => void;
}

export function RaceSheet({ isOpen, onClose, selectedId, onSelect }: RaceSheetProps) {
  const { t } = useTranslation();
  const races = sortByRelevance(useRaces().data?.races ?? []);

  function selectRace(raceId: string) {
    onSelect(raceId);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('ranking.chooseRace')}>
      {races.map((race) => (
        <RadioRow key={race.id} isSelected={race.id === selectedId} onPress={() => selectRace(race.id)}>
          <RaceSummary race={race} />
        </RadioRow>
      ))}
    </Sheet>
  );
}
