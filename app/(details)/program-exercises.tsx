export { ExercisesScreen as default } from '@/components/profile/ExercisesScreen';
