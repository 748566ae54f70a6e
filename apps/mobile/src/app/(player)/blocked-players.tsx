export { BlockedPlayersScreen as default } from '@/features/moderation/BlockedPlayersScreen';
