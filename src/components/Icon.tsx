import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';

import {ICONS, type IconName} from '@/assets/icons';
import type {Colour} from '@/constant/theme';

interface Props {
  name: IconName;
  colour?: Colour;
  size?: number;
}

export function Icon({
  name,
  colour = 'accent',
  size = 24,
}: Props): ReactElement {
  const theme = useTheme();
  const Drawing = ICONS[name];
  return (
    <View aria-hidden>
      <Drawing width={size} height={size} color={theme.colour[colour]} />
    </View>
  );
}
