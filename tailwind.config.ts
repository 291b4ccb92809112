import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { FONTS, PALETTES, type Palette } from './lib/theme/palette';

const variables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--${token}`, hex]));

export default {
  darkMode: 'class',
  safelist: ['dark'],
  content: [`${__dirname}/{app,components,features,services}/**/*.tsx`],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its typings are not a module
  presets: [require('nativewind/preset')],
  // Android needs a family per weight, so `font-bold` picks the family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map(token => [token, `var(--${token})`])),
    },
    fontFamily: FONTS,
    fontSize: {
      xs: ['11px', '14px'],
      sm: ['13px', '18px'],
      base: ['15px', '21px'],
      lg: ['17px', '23px'],
      xl: ['20px', '26px'],
      '2xl': ['28px', '34px'],
      '3xl': ['32px', '38px'],
      '4xl': ['46px', '52px'],
    },
    extend: { borderRadius: { xl: '14px', lg: '10px' } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ ':root': variables(PALETTES.light), '.dark:root': variables(PALETTES.dark) }),
    ),
  ],
} satisfies Config;
