export { RaceFormScreen as default } from '@/features/operator/races/RaceFormScreen';
