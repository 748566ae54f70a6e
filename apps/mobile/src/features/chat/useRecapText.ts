import { useTranslation } from 'react-i18next';
import { useRaces } from '@/api/races';
import type { PublicPlayer, Recap } from '@/api/schema.generated';
import { useRaceText } from '@/features/races/useRaceText';

/** French merges "à" with a town's article: "au Lioran", "aux Sables-d’Olonne". */
function contractArticle(sentence: string): string {
  return sentence.replace(' à Le ', ' au ').replace(' à Les ', ' aux ');
}

/** Returns the texts of a recap card in the reader's language. */
export function useRecapText(recap: Recap) {
  const { t } = useTranslation();
  const { getStageName } = useRaceText();
  const race = useRaces().data?.races.find(({ id }) => id === recap.raceId);

  function getPseudo(player: PublicPlayer | null): string {
    return player?.pseudo ?? t('chat.formerPlayer');
  }

  function joinNames(names: string[]): string {
    if (names.length < 2) return names.join('');
    return t('chat.recap.list', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
  }

  function describeWinner(): string {
    const { winnerNames, finishTown: town } = recap;
    if (winnerNames.length === 0) return t('chat.recap.noWinner');
    const values = { names: joinNames(winnerNames), count: winnerNames.length };
    return town === null
      ? t('chat.recap.wins', values)
      : contractArticle(t('chat.recap.winsIn', { ...values, town }));
  }

  function describeExactWinners(): string {
    const { exactWinners, exactWinnerCount: count } = recap;
    if (count === 0) return t('chat.recap.calledByNobody');
    if (count > exactWinners.length) return t('chat.recap.calledByCount', { count });
    return t('chat.recap.calledBy', { names: joinNames(exactWinners.map(getPseudo)), count });
  }

  function describeLeader(): string | undefined {
    if (!recap.leader) return undefined;
    return t(recap.isNewLeader ? 'chat.recap.takesLead' : 'chat.recap.keepsLead', {
      pseudo: recap.leader.pseudo,
      context: race?.jerseyColors.gc,
    });
  }

  function describeMaluses(): string | undefined {
    const { maluses, malusCount: count } = recap;
    if (count === 0) return undefined;
    if (count > maluses.length) return t('chat.recap.malusCount', { count });
    const pairs = maluses.map(({ sender, target }) =>
      t('chat.recap.malus', { sender: getPseudo(sender), target: getPseudo(target) }),
    );
    return t('chat.recap.maluses', { pairs: pairs.join(', '), count });
  }

  const stage = getStageName(recap.stageNumber);
  return {
    label: t(recap.isProvisional ? 'chat.recap.provisionalLabel' : 'chat.recap.label', {
      race: recap.raceName,
      stage,
    }),
    headline: describeWinner(),
    summary: [describeExactWinners(), describeLeader()].filter(Boolean).join('\n'),
    maluses: describeMaluses(),
  };
}
