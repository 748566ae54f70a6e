import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LeagueProfile } from '@/api/schema.generated';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { useLeagueText } from '@/features/leagues/useLeagueText';
import { selectLeague } from '@/stores/selectedLeague';
import { spacing } from '@/theme';
import { Icon } from '@/ui/Icon';
import { LabelRow, StatusLabel } from '@/ui/Labels';
import { Row } from '@/ui/Layout';
import { RadioRow, RowText } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Touchable } from '@/ui/Touchable';

/** A card's label, which names `selectedLeague` and opens the choice among `leagues`. */
export function LeagueSelect({
  leagues,
  selectedLeague,
}: {
  leagues: LeagueProfile[];
  selectedLeague: LeagueProfile;
}) {
  const { t } = useTranslation();
  const { describeLeague } = useLeagueText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('leagues.stage.inLeague', { name: selectedLeague.name });

  function handleSelect(leagueId: string) {
    selectLeague(leagueId);
    setIsSheetOpen(false);
  }

  if (leagues.length === 1) return <LabelRow label={label} />;
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsSheetOpen(true)} style={styles.label}>
        <Row gap="xs">
          <StatusLabel label={label} color="accentText" />
          <Icon name="chevron-down" size={14} color="accentText" />
        </Row>
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('leagues.stage.chooseTitle')}
      >
        {leagues.map((league) => (
          <RadioRow
            key={league.id}
            isSelected={league.id === selectedLeague.id}
            onPress={() => handleSelect(league.id)}
          >
            <RemoteAvatar name={league.name} imagePath={league.logoUrl} />
            <RowText title={league.name} subtitle={describeLeague(league)} />
          </RadioRow>
        ))}
      </Sheet>
    </>
  );
}

// The touch target overlaps the card's padding, so that the label sits where a plain one does.
const styles = StyleSheet.create({ label: { marginVertical: -spacing.md } });
