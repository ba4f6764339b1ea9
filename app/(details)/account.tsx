export { AccountScreen as default } from '@/components/profile/card-screens';
