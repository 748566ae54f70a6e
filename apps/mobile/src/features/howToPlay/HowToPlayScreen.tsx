import { useTranslation } from 'react-i18next';
import { Screen } from '@/features/common/Screen';
import { RULES } from '@/game/rules';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { LabelRow, PageTitle } from '@/ui/Labels';
import { Column, Row } from '@/ui/Layout';
import { ScrollContent } from '@/ui/Scrollables';
import { Text } from '@/ui/Text';
import { ValueLine } from '@/ui/ValueLine';

const EXAMPLES = [
  { key: 'winner', points: 1 },
  { key: 'seventh', points: 7 },
  { key: 'teamSecond', points: 2 + RULES.TEAM_PICK_PENALTY },
  { key: 'worst', points: RULES.MAX_STAGE_POINTS },
] as const;

const SECTIONS = [
  { key: 'pick', icon: 'flag' },
  { key: 'joker', icon: 'star' },
  { key: 'jerseys', icon: 'award' },
  { key: 'leagues', icon: 'users' },
  { key: 'ties', icon: 'camera' },
] as const;

export function HowToPlayScreen() {
  const { t } = useTranslation();
  return (
    <Screen label={t('howToPlay.label')}>
      <ScrollContent>
        <PageTitle title={t('howToPlay.title')} subtitle={t('howToPlay.introduction')} />
        <Column gap="xl">
          <Card>
            <LabelRow label={t('howToPlay.scale')} />
            {EXAMPLES.map(({ key, points }) => (
              <ValueLine key={key} label={t(`howToPlay.${key}`)} value={String(points)} />
            ))}
          </Card>
          {SECTIONS.map(({ key, icon }) => (
            <Column key={key} inset gap="xs">
              <Row>
                <Icon name={icon} size={18} color="accentText" />
                <Text role="heading" variant="heading">
                  {t(`howToPlay.sections.${key}.title`)}
                </Text>
              </Row>
              <Text color="textSecondary">{t(`howToPlay.sections.${key}.text`)}</Text>
            </Column>
          ))}
        </Column>
      </ScrollContent>
    </Screen>
  );
}
