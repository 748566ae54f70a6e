import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MemberStage, Race } from '@/api/schema.generated';
import { openLeagueStage } from '@/features/leagues/navigation';
import { StageThumbnail } from '@/features/races/StageThumbnail';
import { useRaceText } from '@/features/races/useRaceText';
import { getHeadlineKey } from '@/game/pickOutcome';
import { listLeagueScoreLines, listTokenLines, omitLoneBaseLine } from '@/game/scoreLines';
import { useFormat } from '@/i18n/useFormat';
import { StatusLabel } from '@/ui/Labels';
import { Column, Row } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { ScoreCaptions } from './ScoreCaptions';

function StageExplanation({ memberStage }: { memberStage: MemberStage }) {
  const { t } = useTranslation();
  const { score, stage, jokerUsed } = memberStage;
  if (score) return <ScoreCaptions lines={omitLoneBaseLine(listLeagueScoreLines(memberStage, score))} />;
  if (stage.status === 'cancelled') return null;
  return (
    <>
      <ScoreCaptions lines={listTokenLines(memberStage)} />
      <Row wrap>
        <StatusLabel icon="lock" label={t('leagues.score.awaiting')} />
        {jokerUsed && <StatusLabel icon="star" color="accentText" label={t('pick.joker.name')} />}
      </Row>
    </>
  );
}

interface MemberStageRowProps {
  leagueId: string;
  race: Race;
  memberStage: MemberStage;
}

export function MemberStageRow({ leagueId, race, memberStage }: MemberStageRowProps) {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormat();
  const { getStageTitle } = useRaceText();
  const { stage, selection, position, score } = memberStage;

  function getTitle(): string {
    if (stage.status === 'cancelled') return t('pick.cancelledTitle');
    if (score?.source === 'median') return t('leagues.score.beforeJoining');
    if (!selection) return t('pick.missed');
    if (!score) return selection.name;
    const ordinal =
      position && formatOrdinal(position, race.category === 'women' || selection.kind === 'team');
    return t(getHeadlineKey({ ...memberStage, selection }), { name: selection.shortName, position: ordinal });
  }

  return (
    <ListRow onPress={() => openLeagueStage(leagueId, { ...stage, raceId: race.id })}>
      <Column style={styles.thumbnail}>
        <StageThumbnail stage={stage} />
      </Column>
      <Column fill>
        <Row align="flex-start">
          <Text variant="bodyStrong" style={styles.title}>
            {getTitle()}
          </Text>
          {score && (
            <Text variant="number" aria-label={t('common.points', { count: score.points })}>
              {score.points}
            </Text>
          )}
        </Row>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {getStageTitle(stage)}
        </Text>
        <StageExplanation memberStage={memberStage} />
      </Column>
    </ListRow>
  );
}

const styles = StyleSheet.create({ thumbnail: { alignSelf: 'flex-start' }, title: { flex: 1 } });
