import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useReminderSchedule } from '@/lib/hooks/use-reminder';
import { openSettings } from '@/lib/services/settings';

/** Says whether the saved reminder will really ring on this device, and what to do if not. */
export function ReminderStatus({ time, onAllow }: { time: string; onAllow: () => void }) {
  const { data: permission, error, refetch } = useReminderSchedule();
  if (error) {
    return (
      <Notice tone="destructive" message="The time is saved, but the reminder could not be scheduled.">
        <Button label="Try again" variant="outline" onPress={() => void refetch()} />
      </Notice>
    );
  }
  switch (permission) {
    case undefined:
      return null;
    case 'granted':
      return (
        <Notice tone="success" message={`You'll be reminded at ${time} on days that are not done yet.`} />
      );
    case 'unsupported':
      return <Notice message={`${time} is saved for the phone app. A browser can't show reminders.`} />;
    case 'askable':
      return (
        <Notice
          tone="warning"
          message="The reminder needs notifications. Your phone will ask about them next."
        >
          <Button label="Continue" variant="outline" onPress={onAllow} />
        </Notice>
      );
    case 'refused':
      return (
        <Notice
          tone="warning"
          message="Notifications are off for this app. Turn them on in Settings to get the reminder."
        >
          <Button label="Open Settings" variant="outline" onPress={openSettings} />
        </Notice>
      );
  }
}
