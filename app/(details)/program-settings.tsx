export { AboutYouScreen as default } from '@/components/profile/AboutYouScreen';
