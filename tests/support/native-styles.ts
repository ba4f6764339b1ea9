import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { execFileSync } from 'node:child_process';
import { StyleSheet } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** A phone has no CSS: NativeWind compiles the classes to style objects, which the browser build never exercises. */
const css = execFileSync('node_modules/.bin/tailwindcss', ['--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: 'ios' },
  encoding: 'utf8',
  stdio: 'pipe',
});

/** Turns NativeWind's native runtime on for the running test. Under Jest it is off. */
export function styleAsOnAPhone() {
  setupAllComponents();
  registerCSS(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}

/** What a phone would draw wrongly in a rendered tree. */
export function styleFaults(node, isInText = false): string[] {
  if (Array.isArray(node)) return node.flatMap((child) => styleFaults(child, isInText));
  if (!node?.props) return [];
  const { type, props, children } = node;
  const style = StyleSheet.flatten(props.style) ?? {};
  const faults = [
    ...Object.keys(props)
      // Lucide gives each icon classes of its own.
      .filter((name) => /className$/i.test(name) && props[name] && !props[name].startsWith('lucide'))
      .map((name) => `ignores its classes: ${props[name]}`),
    ...Object.entries(style)
      .filter(([, value]) => /NaN|var\(|calc\(|\d(px|rem|vh|vw)\b/.test(String(value)))
      .map(([name, value]) => `has ${name}: ${value}`),
    // RCTTextLayoutManager.mm centres a line in its height. Nothing does so for a TextInput.
    type === 'TextInput' && style.lineHeight && 'has a line height, so its text is off centre',
    type === 'Text' && !isInText && !style.color && `is black in both themes: ${children}`,
  ];
  return [
    ...faults.filter(Boolean).map((fault) => `${type} ${fault}`),
    ...styleFaults(children, isInText || type === 'Text'),
  ];
}
