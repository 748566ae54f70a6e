export { RaceListScreen as default } from '@/features/races/RaceListScreen';
