import { Notice } from '@/components/ui/Notice';

export function NeedsIphone() {
  return (
    <Notice
      title="Blocking needs an iPhone"
      message="No apps are blocked on this phone. Missions, counting and XP all work."
    />
  );
}
