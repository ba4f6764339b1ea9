import { act, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { processColor, StyleSheet } from 'react-native';

import { AlwaysDark } from '@/components/ui/AlwaysDark';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { PALETTES } from '@/lib/theme/palette';
import { styleAsOnAPhone, styleFaults } from '@/tests/support/native-styles';

beforeEach(styleAsOnAPhone);

const styleOf = (text: string) => StyleSheet.flatten(screen.getByText(text).props.style);

test.each(['light', 'dark'] as const)('classes give a phone the %s palette', (scheme) => {
  render(
    <>
      <Text tone="accent">themed</Text>
      <AlwaysDark>
        <Text tone="accent">over the camera</Text>
      </AlwaysDark>
    </>,
  );
  act(() => colorScheme.set(scheme));
  expect(styleOf('themed').fontSize).toBe(16);
  expect(processColor(styleOf('themed').color)).toBe(processColor(PALETTES[scheme]['accent-ink']));
  expect(processColor(styleOf('over the camera').color)).toBe(processColor(PALETTES.dark['accent-ink']));
});

test('digits keep one width on a phone', () => {
  render(<Text className="tabular-nums">10</Text>);
  expect(styleOf('10').fontVariant).toBe('tabular-nums');
});

test("a field's text has its size but no line height, which a named size would add", () => {
  render(<TextField label="Age" />);
  expect(StyleSheet.flatten(screen.getByLabelText('Age').props.style).fontSize).toBe(16);
  expect(styleFaults(screen.toJSON())).toEqual([]);
  render(<TextField label="Age" className="text-base" />);
  expect(styleFaults(screen.toJSON())).toEqual([expect.stringMatching('off centre')]);
});
