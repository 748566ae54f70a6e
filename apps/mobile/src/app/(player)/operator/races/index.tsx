export { OperatorRaceListScreen as default } from '@/features/operator/races/OperatorRaceListScreen';
