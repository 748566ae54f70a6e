export { TeamListScreen as default } from '@/features/operator/teams/TeamListScreen';
