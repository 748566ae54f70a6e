import { useTranslation } from 'react-i18next';
import type { Category } from '@/api/schema.generated';

const CATEGORIES: Category[] = ['men', 'women'];

/** Returns the options of a ChipField or of SegmentedTabs. */
export function useCategoryOptions() {
  const { t } = useTranslation();
  return CATEGORIES.map((value) => ({ value, label: t(`races.categories.${value}`) }));
}
