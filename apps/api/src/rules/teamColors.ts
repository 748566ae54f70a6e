/** More colours than a race has teams. Neighbours differ most, since teams take them in order. */
// prettier-ignore
const TEAM_COLORS = [
  '#D7263D', '#1B6FD1', '#F2B705', '#12875A', '#7B3FC4', '#F26419', '#19B5D1', '#E8559B',
  '#7CB518', '#27408B', '#9C5B2E', '#5F6B7A', '#8E1B3F', '#3FC9A0', '#B388EB', '#C99A2E',
  '#0B6E7F', '#FF8A7A', '#556B2F', '#79B4F2', '#B5179E', '#C5D32B', '#4B49E0', '#A3A9B3',
  '#B8400F', '#3DBE4B', '#F5A3C7', '#5E3A66', '#FFB266', '#6E9E94',
] as const;

/** Returns the default colour that is rarest in `raceColors` and, among those, in `categoryColors`. */
export function chooseTeamColor(categoryColors: string[], raceColors: string[] = []): string {
  const usages = TEAM_COLORS.map((color) => ({
    color,
    raceCount: raceColors.filter((usedColor) => usedColor === color).length,
    categoryCount: categoryColors.filter((usedColor) => usedColor === color).length,
  }));
  const [rarest] = usages.sort((a, b) => a.raceCount - b.raceCount || a.categoryCount - b.categoryCount);
  return rarest?.color ?? TEAM_COLORS[0];
}
