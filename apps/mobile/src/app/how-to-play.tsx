export { HowToPlayScreen as default } from '@/features/howToPlay/HowToPlayScreen';
