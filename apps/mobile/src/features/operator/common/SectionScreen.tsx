import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenFooter } from '@/features/common/Screen';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { PageTitle } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { ListRow, RowText } from '@/ui/ListRow';

interface SectionScreenProps {
  /** Defaults to the console's name. */
  label?: string;
  title: string;
  createLabel: string;
  createHref: Href;
  children: ReactNode;
}

/** The frame of a list of records, with the button that creates one. */
export function SectionScreen({ label, title, createLabel, createHref, children }: SectionScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen label={label ?? t('operator.title')}>
      <PageTitle title={title} />
      <Column fill>{children}</Column>
      <ScreenFooter staysBehindKeyboard>
        <Button icon="plus" label={createLabel} onPress={() => router.push(createHref)} />
      </ScreenFooter>
    </Screen>
  );
}

interface RecordRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A MenuRow with a bib or an avatar for an icon. */
export function RecordRow({ leading, title, subtitle, onPress }: RecordRowProps) {
  return (
    <ListRow onPress={() => onPress()}>
      {leading}
      <RowText title={title} subtitle={subtitle} />
      <Icon name="chevron-right" color="textSecondary" />
    </ListRow>
  );
}
