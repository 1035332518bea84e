import {THEMES} from '@/constant/theme';

/** A browser has no system text size, so the preview enlarges the theme's type instead. */
export function themesAt(percent: number): typeof THEMES {
  const type = structuredClone(THEMES.light.type);
  for (const style of Object.values(type)) {
    style.size *= percent / 100;
    style.lineHeight *= percent / 100;
  }
  return {light: {...THEMES.light, type}, dark: {...THEMES.dark, type}};
}
