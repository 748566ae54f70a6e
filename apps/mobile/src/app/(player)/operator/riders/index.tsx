export { RiderListScreen as default } from '@/features/operator/riders/RiderListScreen';
