import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import type { Selection } from '@/api/schema.generated';
import { openRider } from '@/features/statistics/navigation';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Touchable } from '@/ui/Touchable';

const MARK_SIZE = 14;

interface BibLinkProps {
  rider: Selection;
  raceId: string;
  /** The edge to measure from, for a bib that does not start its row. */
  position?: Pick<ViewStyle, 'left' | 'right'>;
}

/** Covers the bib of the row before it and opens the rider. Inside a selectable row, a screen reader could not reach it. */
export function BibLink({ rider, raceId, position = { left: 0 } }: BibLinkProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      aria-label={t('statistics.rider.open', { name: rider.name })}
      onPress={() => openRider(rider.id, raceId)}
      style={[styles.link, position]}
    >
      <View style={styles.mark}>
        <Icon name="info" size={MARK_SIZE} color="info" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: { position: 'absolute', top: 0, bottom: 0, width: spacing.page + MIN_TOUCH_SIZE },
  mark: {
    alignSelf: 'flex-start',
    marginLeft: spacing.page - MARK_SIZE / 2 - 2,
    marginBottom: 2 * MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    backgroundColor: colors.background,
  },
}));
