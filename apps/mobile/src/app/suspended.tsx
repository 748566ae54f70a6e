export { SuspendedScreen as default } from '@/features/account/SuspendedScreen';
