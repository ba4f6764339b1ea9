export { ReminderScreen as default } from '@/components/profile/ReminderScreen';
