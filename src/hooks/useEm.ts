import {useWindowDimensions} from 'react-native';
import {useTheme} from 'styled-components/native';

// From here on, the largest style would break ordinary words on a small phone.
const ALREADY_LARGE_EM = 27;

export function useProminentSize(): 'large' | 'title' {
  return useEm() < ALREADY_LARGE_EM ? 'large' : 'title';
}

/** The size of body text as drawn, for layout that must grow with it. */
export function useEm(): number {
  return useTheme().type.body.size * useWindowDimensions().fontScale;
}
