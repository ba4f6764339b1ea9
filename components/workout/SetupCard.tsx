import { ScrollView } from 'react-native';

import { Text } from '@/components/ui/Text';

import { FarText } from './FarText';
import { FormPicker } from './FormPicker';
import { SAFETY, type Form } from './forms';
import { Placement } from './Placement';

interface Props {
  forms: readonly Form[];
  shown: Form;
  onShow: (form: Form) => void;
  /** Another view to try, for someone who is not being counted. */
  otherView: string | null;
}

/** Where the phone goes, to be read from afar, and below it the movement and its forms, to be read in the hand. */
export function SetupCard({ forms, shown, onShow, otherView }: Props) {
  return (
    <ScrollView tabIndex={0} className="shrink grow-0" contentContainerClassName="gap-1.5">
      <Placement phone={shown.phone}>
        <FarText size={22} className="font-semibold text-accent-ink">
          {otherView ?? shown.place}
        </FarText>
      </Placement>
      <Text variant="small">
        {otherView !== null && `${shown.place}. `}
        {shown.move} {SAFETY}
      </Text>
      <FormPicker forms={forms} shown={shown} onShow={onShow} />
    </ScrollView>
  );
}
