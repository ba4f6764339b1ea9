export { SoundScreen as default } from '@/components/profile/card-screens';
