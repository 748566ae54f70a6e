import type { ReactNode } from 'react';
import type { StageReference } from '@/api/schema.generated';
import { openStage } from '@/features/common/navigation';
import { useRaceText } from '@/features/races/useRaceText';
import { createThemedStyles, spacing } from '@/theme';
import { StageProfile } from '@/ui/artwork/StageProfile';
import { Column } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

interface ScoredStageRowProps {
  stage: StageReference;
  isHighlighted?: boolean;
  children: ReactNode;
}

/** A row that starts with a stage's number and opens its result. */
export function ScoredStageRow({ stage, isHighlighted, children }: ScoredStageRowProps) {
  const { getStageName } = useRaceText();
  const styles = useStyles();
  const { number, type } = stage;
  return (
    <ListRow isHighlighted={isHighlighted} onPress={() => openStage(stage)}>
      <Column align="center" style={styles.thumbnail}>
        <Text variant="smallFigure" aria-label={getStageName(number)}>
          {number}
        </Text>
        <StageProfile isThumbnail type={type} stageNumber={number} height={16} />
      </Column>
      {children}
    </ListRow>
  );
}

/** The position or points at the end of a ScoredStageRow. */
export function StageValue({ value, isWin, label }: { value: string; isWin: boolean; label?: string }) {
  const styles = useStyles();
  return (
    <Text
      variant="number"
      aria-label={label}
      color={isWin ? 'textOnAccent' : 'textPrimary'}
      style={isWin && styles.win}
    >
      {value}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { width: 40 },
  win: { backgroundColor: colors.accent, paddingHorizontal: spacing.sm, paddingVertical: 2 },
}));
