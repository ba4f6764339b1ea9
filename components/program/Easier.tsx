import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Failure, Notice } from '@/components/ui/Notice';
import { useEditProfile } from '@/lib/hooks/use-today';
import { tomorrowOf } from '@/lib/rules/program/outlook';
import type { Today } from '@/lib/rules/today';

import { EasierSheet } from './EasierSheet';

/** The way back to the level's start, for a member above it. It can be undone until it applies. */
export function Easier({ today }: { today: Today }) {
  const [isAsking, setAsking] = useState(false);
  const undo = useEditProfile();
  const { difficulty } = tomorrowOf(today, true);
  if (difficulty >= Math.min(today.mission.difficulty, tomorrowOf(today, false).difficulty)) return null;

  return (
    <>
      {today.profile.easier ? (
        <Notice
          tone="success"
          message={`Difficulty goes back to ${difficulty} tomorrow. Today's mission stays as it is.`}
        >
          <Button
            label="Undo"
            variant="outline"
            busy={undo.isPending}
            onPress={() => undo.mutate({ easier: false })}
          />
        </Notice>
      ) : (
        <Button label="Make it easier" variant="outline" onPress={() => setAsking(true)} />
      )}
      <Failure error={undo.error} />
      {isAsking && <EasierSheet today={today} onClose={() => setAsking(false)} />}
    </>
  );
}
