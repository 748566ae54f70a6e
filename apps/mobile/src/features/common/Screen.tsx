import { createContext, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/api/connection';
import { useSessionStore } from '@/stores/session';
import {
  createThemedStyles,
  HEADER_HEIGHT,
  MAX_LABEL_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
  useIsNarrowScreen,
} from '@/theme';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { FooterHeightContext } from '@/ui/Scrollables';
import { IsFixedAreaContext, Text } from '@/ui/Text';
import { goBack } from './navigation';

/** True under the tab bar, which then pads the bottom safe area itself. */
export const HasTabBarContext = createContext(false);
const SetFooterHeightContext = createContext((_height: number) => {});

function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isPlayer = useSessionStore(({ session }) => session?.hasPseudo);
  if (isOnline || !isPlayer) return null;
  return (
    <Row inset role="status" style={styles.offlineBanner}>
      <Icon name="wifi-off" size={14} color="background" />
      <Text variant="caption" color="background" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.fill}>
        {t('common.offline')}
      </Text>
    </Row>
  );
}

interface ScreenHeaderProps {
  /** A string takes the label style. */
  label?: ReactNode;
  /** An IconButton, usually. */
  action?: ReactNode;
  /** A tab's first screen has no back button, and its label is on the left. */
  isRoot?: boolean;
  onBack?: () => void;
}

function ScreenHeader({ label, action, isRoot, onBack = goBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      <Column fill>
        {typeof label === 'string' ? (
          <Text
            variant="label"
            color="textSecondary"
            align={isRoot ? 'left' : 'center'}
            numberOfLines={2}
            style={isNarrow && styles.narrowLabel}
          >
            {label}
          </Text>
        ) : (
          label
        )}
      </Column>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

/** The frame of every screen: safe areas, the offline banner and the header. */
export function Screen({ children, ...headerProps }: ScreenHeaderProps & { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = use(HasTabBarContext) ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      <OfflineBanner />
      <ScreenHeader {...headerProps} />
      <SetFooterHeightContext value={setFooterHeight}>
        <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
      </SetFooterHeightContext>
    </View>
  );
}

interface ScreenFooterProps {
  children: ReactNode;
  /** For a footer under a searchable list: above the keyboard, it would hide the matches. */
  staysBehindKeyboard?: boolean;
}

/** The last child of a Screen: its actions, which rise with the keyboard. */
export function ScreenFooter({ children, staysBehindKeyboard = false }: ScreenFooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const setFooterHeight = use(SetFooterHeightContext);
  return (
    <KeyboardStickyView enabled={!staysBehindKeyboard} offset={{ opened: insets.bottom }}>
      <Column
        inset
        gap="sm"
        style={styles.footer}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <IsFixedAreaContext value={true}>{children}</IsFixedAreaContext>
      </Column>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  offlineBanner: { paddingVertical: spacing.sm, backgroundColor: colors.textPrimary },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  rootHeader: { paddingLeft: spacing.page },
  narrowLabel: { letterSpacing: 0.4 },
  action: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
  footer: {
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
