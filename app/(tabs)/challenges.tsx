export { ChallengesScreen as default } from '@/components/challenges/ChallengesScreen';
