import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import { createThemedStyles, radius } from '@/theme';
import { Column } from './Layout';
import { ListRow } from './ListRow';

export function SkeletonBlock({ width = '100%', height }: { width?: DimensionValue; height: number }) {
  return <View style={[useStyles().block, { width, height }]} />;
}

interface SkeletonProps {
  hasTitle?: boolean;
  cardHeight?: number;
  rowCount?: number;
}

/** Reserves a screen's final layout while it loads: a title, a card, then rows. */
export function Skeleton({ hasTitle = false, cardHeight, rowCount = 6 }: SkeletonProps) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      <Column inset gap="lg">
        {hasTitle && <SkeletonBlock width="65%" height={36} />}
        {cardHeight !== undefined && <SkeletonBlock height={cardHeight} />}
      </Column>
      <View>
        {Array.from({ length: rowCount }, (_, index) => (
          <ListRow key={index}>
            <SkeletonBlock width={42} height={30} />
            <Column fill gap="sm">
              <SkeletonBlock width="60%" height={14} />
              <SkeletonBlock width="35%" height={10} />
            </Column>
          </ListRow>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { backgroundColor: colors.border, borderRadius: radius.control, opacity: 0.6 },
}));
