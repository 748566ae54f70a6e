export { UnavailableScreen as default } from '@/features/common/QueryFallback';
