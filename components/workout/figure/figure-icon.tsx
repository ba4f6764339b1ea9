import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { forwardRef } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { drawIcon } from './icon-drawing';
import type { FormId } from './movements';

/** A form's figure, which stands wherever a Lucide icon can. */
export function figureIcon(formId: FormId): LucideIcon {
  const { viewBox, unit, head, body, furniture } = drawIcon(formId);
  return forwardRef(function FigureIcon({ size, color, ...props }: LucideProps, _ref) {
    return (
      <Svg
        width={size}
        height={size}
        viewBox={viewBox}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        {...props}
      >
        {furniture !== '' && <Path d={furniture} stroke={color} strokeWidth={unit} strokeOpacity={0.6} />}
        <Path d={body} stroke={color} strokeWidth={2 * unit} />
        <Circle cx={head[0]} cy={head[1]} r={2.1 * unit} fill={color} />
      </Svg>
    );
  });
}
