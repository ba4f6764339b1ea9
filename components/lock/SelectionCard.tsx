import Globe from 'lucide-react-native/icons/globe';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Failure, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { SelectionDraft } from '@/lib/hooks/use-selection-draft';
import { useIsListFrozen, useShieldStatus } from '@/lib/hooks/use-shield';
import { describeKind, KINDS } from '@/lib/services/shield/selection';

const ICONS = { apps: LayoutGrid, categories: Layers, websites: Globe };

const HINTS = {
  editable: 'Edit shows which they are. iOS keeps their names from this app.',
  locked: "You can edit this list once today's mission is done.",
  unconfirmed: "You can edit this list once the server has confirmed today's date.",
};

interface Props {
  draft: SelectionDraft;
  aside?: ReactNode;
  children: ReactNode;
}

export function SelectionCard({ draft: { selection, excess, save }, aside, children }: Props) {
  const frozen = useIsListFrozen();
  const blocking = useShieldStatus()?.blocking;
  return (
    <Card title="Your list" aside={aside}>
      {selection ? (
        <>
          {KINDS.filter((kind) => selection[kind] > 0).map((kind) => (
            <View key={kind} className="flex-row items-center gap-3">
              <Icon of={ICONS[kind]} />
              <Text variant="label" className="shrink">
                {describeKind(selection, kind)}
              </Text>
            </View>
          ))}
          <Text variant="small" tone="muted">
            {frozen ? HINTS[blocking ? 'locked' : 'unconfirmed'] : HINTS.editable}
          </Text>
        </>
      ) : (
        <Text tone="muted">No apps picked. Choose the ones that take most of your time.</Text>
      )}
      {excess !== undefined && <Notice tone="destructive" title="Too many to block" message={excess} />}
      <Failure error={save.error} />
      {children}
    </Card>
  );
}
