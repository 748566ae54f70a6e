export { RiderSearchScreen as default } from '@/features/riders/RiderSearchScreen';
