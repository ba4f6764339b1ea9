export { BlockedAppsScreen as default } from '@/components/lock/BlockedAppsScreen';
