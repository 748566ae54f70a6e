export { ReportQueueScreen as default } from '@/features/moderation/ReportQueueScreen';
