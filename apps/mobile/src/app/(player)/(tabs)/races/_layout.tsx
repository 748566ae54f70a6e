export { StackNavigator as default } from '@/features/navigation/StackNavigator';

export const unstable_settings = { anchor: 'index' };
