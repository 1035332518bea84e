import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Rect, Text} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

import {FONT} from '@/constant/theme';

/** Part of the drawing, so that large text does not cover the map. The controls repeat it as text. */
export function Attribution(): ReactElement {
  const {t} = useTranslation();
  const {colour} = useTheme();
  return (
    <>
      <Rect x={-8} y={-8} width={192} height={26} rx={8} fill={colour.page} />
      <Text
        x={8}
        y={13}
        fontFamily={FONT.medium}
        fontWeight="500"
        fontSize={12}
        fill={colour.textMuted}>
        {t('common.attribution')}
      </Text>
    </>
  );
}
