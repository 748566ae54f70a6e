export { PlayerNavigator as default } from '@/features/navigation/PlayerNavigator';

export const unstable_settings = { anchor: '(tabs)' };
