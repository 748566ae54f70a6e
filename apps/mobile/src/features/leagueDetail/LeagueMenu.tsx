import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { League } from '@/api/schema.generated';
import { useLeagueText } from '@/features/leagues/useLeagueText';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { HonoursRow } from '@/features/statistics/LeagueLinks';
import { spacing } from '@/theme';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { ListRow, MenuRow, RowText } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { ExitDialog } from './ExitDialog';

type LeagueAction = 'report' | 'leave';

/** The league's description, and the actions that every member has. */
export function LeagueMenu({ league }: { league: League }) {
  const { t } = useTranslation();
  const { describeLeague } = useLeagueText();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [action, setAction] = useState<LeagueAction>();
  const { id, name, role } = league;
  const closeMenu = () => setIsMenuOpen(false);
  const endAction = () => setAction(undefined);

  function startAction(chosenAction: LeagueAction) {
    closeMenu();
    setAction(chosenAction);
  }

  return (
    <View style={styles.button}>
      <IconButton icon="more-horizontal" label={t('leagues.menu')} onPress={() => setIsMenuOpen(true)} />
      <Sheet
        isOpen={isMenuOpen}
        onClose={closeMenu}
        label={describeLeague(league)}
        title={name}
        message={league.description ?? undefined}
      >
        <HonoursRow leagueId={id} onOpen={closeMenu} />
        {role === 'member' && (
          <MenuRow icon="flag" title={t('chat.actions.reportLeague')} onPress={() => startAction('report')} />
        )}
        {role === 'owner' ? (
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
            onPress={() => startAction('leave')}
          />
        )}
      </Sheet>
      <ReportSheet target={{ kind: 'league', id, name }} isOpen={action === 'report'} onClose={endAction} />
      <ExitDialog kind="leave" league={league} isOpen={action === 'leave'} onClose={endAction} />
    </View>
  );
}

// Aligns the icon with the header's action.
const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });
