export { LedgerScreen as default } from '@/components/progress/LedgerScreen';
