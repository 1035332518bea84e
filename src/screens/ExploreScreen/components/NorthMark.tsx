import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Circle, Path, Text} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

import {FONT} from '@/constant/theme';

export function NorthMark(): ReactElement {
  const {t} = useTranslation();
  const {colour} = useTheme();
  return (
    <>
      <Circle
        r={21}
        fill={colour.page}
        stroke={colour.border}
        strokeWidth={1.5}
      />
      <Path d="M0 -17L7 -5H-7Z" fill={colour.danger} />
      <Text
        y={13}
        textAnchor="middle"
        fontFamily={FONT.bold}
        fontWeight="700"
        fontSize={18}
        fill={colour.text}>
        {t('explore.northMark')}
      </Text>
    </>
  );
}
