export { OperatorLeagueListScreen as default } from '@/features/operator/leagues/OperatorLeagueListScreen';
