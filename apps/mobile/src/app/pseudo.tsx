export { PseudoSetupScreen as default } from '@/features/account/PseudoSetupScreen';
