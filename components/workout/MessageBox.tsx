import { cva } from 'class-variance-authority';
import { useState } from 'react';
import { View } from 'react-native';

import type { Size } from '@/components/camera/projection';

import { FarText } from './FarText';
import { fitText } from './fit-text';
import type { Message } from './message';

const PADDING = 8;
const ALERT_SIZE = 48;
/** The ordinary message must not compete with the count. */
const QUIET_SIZE = 38;

const boxVariants = cva('flex-1 self-stretch rounded-2xl', {
  variants: {
    tone: {
      quiet: 'border border-border bg-card',
      plain: 'bg-muted',
      tip: 'bg-primary',
      warning: 'bg-warning',
      success: 'bg-success',
    },
  },
});

const textVariants = cva('text-center', {
  variants: {
    tone: { quiet: '', plain: '', tip: 'text-white', warning: 'text-black', success: 'text-black' },
  },
});

/** Fills the room that it is given, so that nothing moves when the message changes. Its colour carries furthest. */
export function MessageBox({ tone, title, detail }: Message) {
  const [box, setBox] = useState<Size>({ width: 200, height: 110 });
  const inside = { width: box.width - 2 * PADDING, height: box.height - PADDING };
  const { titleSize, detailSize } = fitText(
    title,
    detail,
    inside,
    tone === 'quiet' ? QUIET_SIZE : ALERT_SIZE,
  );
  return (
    <View className={boxVariants({ tone })} onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
      <View
        accessible
        role={tone === 'quiet' ? undefined : 'alert'}
        className="absolute inset-0 justify-center"
        style={{ paddingHorizontal: PADDING }}
      >
        <FarText size={titleSize} className={textVariants({ tone })}>
          {title}
        </FarText>
        {detail !== undefined && (
          <FarText size={detailSize} className={`font-medium ${textVariants({ tone })}`}>
            {detail}
          </FarText>
        )}
      </View>
    </View>
  );
}
