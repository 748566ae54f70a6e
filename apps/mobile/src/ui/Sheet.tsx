import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { type ColorName, createThemedStyles, radius, spacing } from '@/theme';
import { LabelRow, PageTitle } from './Labels';
import { Column } from './Layout';

const MAX_HEIGHT_RATIO = 0.94;

export const InSheetContext = createContext(false);

const useOpenSheetCount = create(() => 0);

/** Hosts the sheets. They are plain views, so a screen reader would otherwise reach the screen behind them. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <BottomSheetModalProvider>
      <Column
        fill
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
}

// The library's own background and handle carry English accessibility labels.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

interface SheetProps {
  isOpen: boolean;
  /** Called when the player dismisses the sheet. */
  onClose: () => void;
  title: string;
  message?: string;
  label?: string;
  labelColor?: ColorName;
  labelDetail?: string;
  /** Full width: rows bring their own margin, and other content goes in `<Column inset>`. */
  children: ReactNode;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  message,
  label,
  labelColor,
  labelDetail,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  // The library can call the `onDismiss` of an earlier render, whose `isOpen` is stale.
  const isOpenRef = useRef(false);

  useEffect(() => {
    const modal = modalRef.current;
    if (!isOpen || !modal) return;
    Keyboard.dismiss();
    isOpenRef.current = true;
    useOpenSheetCount.setState((count) => count + 1);
    modal.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modal.dismiss();
      return true;
    });
    return () => {
      subscription.remove();
      isOpenRef.current = false;
      useOpenSheetCount.setState((count) => count - 1);
      modal.close();
    };
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={() => isOpenRef.current && onClose()}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: insets.bottom + spacing.page }}
        >
          {label !== undefined && (
            <Column inset style={styles.label}>
              <LabelRow label={label} color={labelColor} detail={labelDetail} />
            </Column>
          )}
          <PageTitle title={title} subtitle={message} />
          <InSheetContext value={true}>{children}</InSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.border,
  },
  label: { paddingBottom: spacing.xs },
}));
