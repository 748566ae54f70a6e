import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemberPick } from '@/api/schema.generated';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { useOwnUserId } from '@/features/members/useOwnUserId';
import { useScoreLineText } from '@/features/result/useScoreLineText';
import { BibLink } from '@/features/riders/BibLink';
import { isLineUsed, listMedianLines, listTokenLines } from '@/game/scoreLines';
import { spacing } from '@/theme';
import { StatusLabel } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { SelectionBib } from './SelectionBib';

const POINTS_WIDTH = 24;

interface MemberPickRowProps {
  memberPick: MemberPick;
  raceId: string;
  onPress: () => void;
}

export function MemberPickRow({ memberPick, raceId, onPress }: MemberPickRowProps) {
  const { t } = useTranslation();
  const describeLine = useScoreLineText();
  const { member, selection, jokerUsed, score } = memberPick;
  const isOwn = useOwnUserId() === member.userId;
  const lines = [...listTokenLines(memberPick), ...(score ? listMedianLines(score) : [])];
  const bibPosition = { right: spacing.page + (score ? POINTS_WIDTH + spacing.md : 0) };
  return (
    <View>
      <ListRow isHighlighted={isOwn} onPress={onPress}>
        <RemoteAvatar name={member.pseudo} imagePath={member.avatarUrl} />
        <Column fill>
          <Text variant="bodyStrong">{isOwn ? t('common.you') : member.pseudo}</Text>
          <Text variant="caption" color="textSecondary">
            {selection?.name ?? t('pick.missed')}
          </Text>
          {jokerUsed && <StatusLabel icon="star" color="accentText" label={t('pick.joker.name')} />}
          {lines
            .filter(isLineUsed)
            .map(describeLine)
            .map(({ label, color }, index) => (
              <Text key={index} variant="caption" color={color}>
                {label}
              </Text>
            ))}
        </Column>
        {selection && <SelectionBib selection={selection} />}
        {score && (
          <Text
            variant="number"
            align="right"
            aria-label={t('common.points', { count: score.points })}
            style={styles.points}
          >
            {score.points}
          </Text>
        )}
      </ListRow>
      {selection?.kind === 'rider' && <BibLink rider={selection} raceId={raceId} position={bibPosition} />}
    </View>
  );
}

const styles = StyleSheet.create({ points: { minWidth: POINTS_WIDTH } });
