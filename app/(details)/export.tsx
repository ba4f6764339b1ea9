export { ExportScreen as default } from '@/components/profile/ExportScreen';
