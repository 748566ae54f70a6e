import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refetchStaleQueries } from '@/api/queryClient';
import { HasTabBarContext } from '@/features/common/Screen';
import { createThemedStyles, spacing } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

const TABS = [
  { routeName: 'index', labelKey: 'home', icon: 'home' },
  { routeName: 'races', labelKey: 'races', icon: 'flag' },
  { routeName: 'leagues', labelKey: 'leagues', icon: 'users' },
  { routeName: 'ranking', labelKey: 'ranking', icon: 'bar-chart-2' },
  { routeName: 'profile', labelKey: 'profile', icon: 'user' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(routeName: string, isSelected: boolean) {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    // A stack inside the selected tab returns to its first screen on this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!isSelected) navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(routeName, isSelected)}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon name={icon} size={22} color={color} />
            <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(`common.tabs.${labelKey}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator() {
  return (
    <HasTabBarContext value={true}>
      <Tabs
        screenListeners={{ focus: refetchStaleQueries }}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: { position: 'absolute', top: -1, width: 28, height: 3, backgroundColor: colors.accent },
}));
