export { ExercisesScreen as default } from '@/components/profile/card-screens';
