import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissNotice, useNoticeStore } from '@/stores/notices';
import { HEADER_HEIGHT } from '@/theme';
import { IconButton } from '@/ui/Button';
import { playErrorHaptic, playSuccessHaptic } from '@/ui/haptics';
import { Column } from '@/ui/Layout';
import { Banner, useAnnouncement } from '@/ui/Messages';
import { FadeIn } from '@/ui/FadeIn';

const SUCCESS_DURATION_MS = 3000;

/** Shows the notice under the screen's header, whose buttons stay usable. */
export function NoticeOverlay() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const notice = useNoticeStore((state) => state.notice);
  useAnnouncement(notice?.message);

  useEffect(() => {
    if (!notice) return;
    if (notice.tone === 'error') return playErrorHaptic();
    playSuccessHaptic();
    const timer = setTimeout(dismissNotice, SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const isError = notice.tone === 'error';
  return (
    <Column inset role="alert" style={[styles.overlay, { top: insets.top + HEADER_HEIGHT }]}>
      <FadeIn key={notice.message} offsetY={-8}>
        <Banner
          message={notice.message}
          icon={isError ? 'alert-circle' : 'check'}
          color={isError ? 'danger' : 'success'}
          trailing={<IconButton icon="x" label={t('common.close')} onPress={dismissNotice} />}
        />
      </FadeIn>
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
