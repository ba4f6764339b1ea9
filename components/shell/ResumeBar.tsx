import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';

import { Button } from '@/components/ui/Button';
import { useToday } from '@/lib/hooks/use-today';
import { EXERCISES } from '@/lib/rules/program/exercises';
import { isMet } from '@/lib/rules/program/program';

/** Leads back to a mission in progress from the tabs that have no button for it. */
export function ResumeBar() {
  const { mission } = useToday();
  const next = mission.status === 'in_progress' && mission.targets.find((target) => !isMet(target));
  if (!next) return null;
  return (
    <Button
      icon={Play}
      label={`Resume: ${EXERCISES[next.exerciseId].name} ${next.done}/${next.target}`}
      className="rounded-none"
      onPress={() => router.push('/workout')}
    />
  );
}
