import { View } from 'react-native';
import { createThemedStyles, spacing } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value extends string> {
  tabs: { value: Value; label: string; accessibilityLabel?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabList}>
      {tabs.map(({ value, label, accessibilityLabel }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={accessibilityLabel}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="label"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              align="center"
              numberOfLines={1}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabList: {
    flexDirection: 'row',
    marginHorizontal: spacing.page,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: { flexGrow: 1, flexShrink: 1, borderBottomWidth: 2, borderColor: 'transparent' },
  selectedTab: { borderColor: colors.textPrimary },
}));
