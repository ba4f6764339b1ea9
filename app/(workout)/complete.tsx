export { MissionCompleteScreen as default } from '@/components/ladder/MissionCompleteScreen';
