import {useWindowDimensions} from 'react-native';
import {useTheme} from 'styled-components/native';

/** The size of body text as drawn, for layout that must grow with it. */
export function useEm(): number {
  return useTheme().type.body.size * useWindowDimensions().fontScale;
}
