/** Every colour of the interface, as HSL. Tailwind's variables are generated from this. */

const light = {
  background: '0 0% 100%',
  card: '0 0% 100%',
  foreground: '240 10% 3.9%',
  'muted-foreground': '240 4% 42%',
  muted: '240 4.8% 95.9%',
  border: '240 5.9% 90%',
  /** The outline of a field or an option, which needs 3:1 against its ground. */
  outline: '240 4% 56%',
  primary: '262 84% 58%',
  'primary-foreground': '0 0% 100%',
  accent: '261 90% 66%',
  'accent-ink': '262 72% 50%',
  'accent-soft': '261 90% 97%',
  success: '142 71% 45%',
  'success-ink': '142 72% 26%',
  'success-soft': '142 70% 95%',
  warning: '38 92% 50%',
  'warning-ink': '26 90% 33%',
  'warning-soft': '44 96% 93%',
  destructive: '0 72% 48%',
  'destructive-foreground': '0 0% 100%',
  'destructive-ink': '0 72% 42%',
  'destructive-soft': '0 86% 97%',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  background: '240 10% 3.9%',
  card: '240 10% 5.9%',
  foreground: '0 0% 98%',
  'muted-foreground': '240 5% 64.9%',
  muted: '240 3.7% 15%',
  border: '240 3.7% 22%',
  outline: '240 4% 44%',
  'accent-ink': '258 94% 78%',
  'accent-soft': '261 45% 15%',
  'success-ink': '142 69% 58%',
  'success-soft': '142 50% 10%',
  'warning-ink': '43 96% 60%',
  'warning-soft': '34 60% 11%',
  'destructive-ink': '0 91% 74%',
  'destructive-soft': '0 50% 13%',
};

export const HSL = { light, dark };

const asColors = (palette: Palette): Palette =>
  Object.fromEntries(
    Object.entries(palette).map(([name, hsl]) => [name, `hsl(${hsl.replaceAll(' ', ', ')})`]),
  ) as Palette;

export const PALETTES = { light: asColors(light), dark: asColors(dark) };
