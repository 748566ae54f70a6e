/** Each category is a toggle in Settings and an Android channel. */
export const NOTIFICATION_CATEGORIES = ['deadlineReminder', 'results', 'chat'] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];
