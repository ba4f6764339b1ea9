import { act, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { execFileSync } from 'node:child_process';
import { processColor, StyleSheet } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { AlwaysDark } from '@/components/ui/AlwaysDark';
import { Text } from '@/components/ui/Text';
import { PALETTES } from '@/lib/theme/palette';

/** A phone has no CSS: NativeWind compiles the classes to style objects, which the browser build never exercises. */
const css = execFileSync('node_modules/.bin/tailwindcss', ['--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: 'ios' },
  encoding: 'utf8',
  stdio: 'pipe',
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
});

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
