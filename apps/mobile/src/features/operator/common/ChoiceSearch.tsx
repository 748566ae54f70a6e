import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '@/features/common/QueryFallback';
import { matchesSearch } from '@/game/operator/matchesSearch';
import { spacing } from '@/theme';
import { Column } from '@/ui/Layout';
import { RadioRow, RowText } from '@/ui/ListRow';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { SearchField } from '@/ui/TextField';

/** A sheet's content is not virtualised. */
const MAX_VISIBLE_CHOICES = 30;
/** Keeps the search field from jumping as the matches narrow. */
const MIN_LIST_HEIGHT = 240;

export interface Choice<Value> {
  key: string;
  value: Value;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Text that a local search reads besides the title and the subtitle. */
  keywords?: string;
}

interface ChoiceListProps<Value> {
  placeholder: string;
  /** Undefined until `query` has data. */
  choices: Choice<Value>[] | undefined;
  query?: ComponentProps<typeof QueryFallback>['query'];
  selectedKey?: string;
  onSelect: (value: Value) => void;
}

/** A search field above its matches, for a sheet. */
export function ChoiceSearch<Value>({
  placeholder,
  searchField,
  choices,
  query,
  selectedKey,
  onSelect,
}: ChoiceListProps<Value> & { searchField: { value: string; onChangeText: (text: string) => void } }) {
  const { t } = useTranslation();
  const isEmpty = choices?.length === 0;
  const isTruncated = (choices?.length ?? 0) > MAX_VISIBLE_CHOICES;
  return (
    <Column gap="xs">
      <Column inset>
        <SearchField placeholder={placeholder} {...searchField} />
      </Column>
      <Column style={styles.list}>
        {!choices && query && <QueryFallback query={query} skeleton={<Skeleton rowCount={4} />} />}
        {choices?.slice(0, MAX_VISIBLE_CHOICES).map(({ key, value, title, subtitle, leading }) => (
          <RadioRow key={key} isSelected={key === selectedKey} onPress={() => onSelect(value)}>
            {leading}
            <RowText title={title} subtitle={subtitle} />
          </RadioRow>
        ))}
        {(isEmpty || isTruncated) && (
          <Text color="textSecondary" align="center" style={styles.note}>
            {t(isEmpty && searchField.value !== '' ? 'operator.form.noMatch' : 'operator.form.moreMatches')}
          </Text>
        )}
      </Column>
    </Column>
  );
}

/** A ChoiceSearch that filters `choices` itself. */
export function LocalChoiceSearch<Value>({ choices, ...props }: ChoiceListProps<Value>) {
  const [search, setSearch] = useState('');
  const matches = choices?.filter(({ title, subtitle, keywords }) =>
    matchesSearch([title, subtitle, keywords].join(' '), search),
  );
  return (
    <ChoiceSearch {...props} choices={matches} searchField={{ value: search, onChangeText: setSearch }} />
  );
}

const styles = StyleSheet.create({ list: { minHeight: MIN_LIST_HEIGHT }, note: { padding: spacing.page } });
