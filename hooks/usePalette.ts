import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '~/lib/theme/palette';

/** For what takes no class name: icons, charts, maps and the navigator. */
export function usePalette(): Palette {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
