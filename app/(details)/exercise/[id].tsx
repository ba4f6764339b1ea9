export { ExerciseScreen as default } from '@/components/progress/exercise/ExerciseScreen';
