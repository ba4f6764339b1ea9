export { LicencesScreen as default } from '@/components/about/LicencesScreen';
