export { SoundScreen as default } from '@/components/profile/SoundScreen';
