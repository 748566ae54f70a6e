export { OperatorNavigator as default } from '@/features/operator/OperatorNavigator';

export const unstable_settings = { anchor: 'index' };
