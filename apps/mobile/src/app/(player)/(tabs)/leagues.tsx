export { LeaguesScreen as default } from '@/features/leagues/LeaguesScreen';
