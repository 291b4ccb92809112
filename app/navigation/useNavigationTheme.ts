import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { usePalette } from '~/hooks/usePalette';
import { PALETTES } from '~/lib/theme/palette';

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(() => {
    const { primary, background, card, border, foreground, danger } = palette;
    return {
      ...(palette === PALETTES.dark ? DarkTheme : DefaultTheme),
      colors: { primary, background, card, border, text: foreground, notification: danger },
    };
  }, [palette]);
}
