import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { APP_PALETTES, type Palette } from '@/theme';

/** The app's root provides the system's palette, and the panel its theme's. */
export const PaletteContext = createContext<Palette>(APP_PALETTES.light);

export const usePalette = () => useContext(PaletteContext);

export const useSystemPalette = () => APP_PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
