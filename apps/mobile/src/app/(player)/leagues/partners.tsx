export { PartnerLeaguesScreen as default } from '@/features/leagues/PartnerLeaguesScreen';
