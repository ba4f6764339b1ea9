export { ExtraSessionScreen as default } from '@/components/extra/ExtraSessionScreen';
