import { cva } from 'class-variance-authority';
import { useState } from 'react';
import { View } from 'react-native';

import type { Size } from '@/components/camera/projection';

import { FarText } from './FarText';
import { fitText } from './fit-text';
import type { Message } from '../coach/message';
import { PLATE } from './Scrim';
import { useReadOut } from '../coach/use-read-out';

const PADDING = { paddingHorizontal: 14, paddingVertical: 8 };
const ALERT_SIZE = 46;
/** The ordinary message must not compete with the count. */
const QUIET_SIZE = 42;

const boxVariants = cva('max-w-full rounded-2xl', {
  variants: {
    tone: { quiet: PLATE, plain: PLATE, tip: 'bg-primary', warning: 'bg-warning', success: 'bg-success' },
  },
});

const textVariants = cva('text-center', {
  variants: {
    tone: { quiet: '', plain: '', tip: 'text-white', warning: 'text-black', success: 'text-black' },
  },
});

function Banner({ tone, title, detail, room }: Message & { room: Size }) {
  const { titleSize, detailSize } = fitText(title, detail, room, tone === 'quiet' ? QUIET_SIZE : ALERT_SIZE);
  useReadOut(tone === 'quiet' ? null : title, true);
  return (
    <View
      accessible
      role={tone === 'quiet' ? undefined : 'alert'}
      className={boxVariants({ tone })}
      style={PADDING}
    >
      <FarText size={titleSize} className={textVariants({ tone })}>
        {title}
      </FarText>
      {!!detail && (
        <FarText size={detailSize} className={`font-medium ${textVariants({ tone })}`}>
          {detail}
        </FarText>
      )}
    </View>
  );
}

interface Props {
  message: Message | null;
  maxHeight: number;
  /** Aligns the message in the width that it is given. */
  className: string;
}

/** Sets the message as large as its room allows, and covers no more of the picture than that. Its colour carries furthest. */
export function MessageBox({ message, maxHeight, className }: Props) {
  const [width, setWidth] = useState(200);
  const room = {
    width: width - 2 * PADDING.paddingHorizontal,
    height: maxHeight - 2 * PADDING.paddingVertical,
  };
  return (
    <View className={className} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {message && <Banner {...message} room={room} />}
    </View>
  );
}
