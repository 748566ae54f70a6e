import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { League } from '@/api/schema.generated';
import { useLeagueText } from '@/features/leagues/useLeagueText';
import { spacing } from '@/theme';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { ListRow, MenuRow, RowText } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { ExitDialog } from './ExitDialog';

/** The league's description, and the actions that every member has. */
export function LeagueMenu({ league }: { league: League }) {
  const { t } = useTranslation();
  const { describeLeague } = useLeagueText();
  const [overlay, setOverlay] = useState<'menu' | 'leave'>();
  const closeOverlay = () => setOverlay(undefined);
  return (
    <View style={styles.button}>
      <IconButton icon="more-horizontal" label={t('leagues.menu')} onPress={() => setOverlay('menu')} />
      <Sheet
        isOpen={overlay === 'menu'}
        onClose={closeOverlay}
        label={describeLeague(league)}
        title={league.name}
        message={league.description ?? undefined}
      >
        {league.role === 'owner' ? (
          <ListRow>
            <Icon name="log-out" color="textSecondary" />
            <RowText
              title={t('leagues.leave.action')}
              titleColor="textSecondary"
              subtitle={t('errors.owner_cannot_leave')}
            />
          </ListRow>
        ) : (
          <MenuRow
            icon="log-out"
            title={t('leagues.leave.action')}
            titleColor="danger"
            onPress={() => setOverlay('leave')}
          />
        )}
      </Sheet>
      <ExitDialog kind="leave" league={league} isOpen={overlay === 'leave'} onClose={closeOverlay} />
    </View>
  );
}

// Aligns the icon with the header's action.
const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });
