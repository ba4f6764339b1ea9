export { ProgramSettingsScreen as default } from '@/components/profile/card-screens';
