export { LeagueFormScreen as default } from '@/features/operator/leagues/LeagueFormScreen';
