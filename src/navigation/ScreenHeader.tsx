import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {Heading} from '@/components/Typography';
import {GUTTER} from '@/constant/theme';

import {useHeadingFocus} from './useHeadingFocus';

/** Drawn by us, because the native header neither follows the text size nor wraps. */
export function ScreenHeader({
  title,
  onBack,
}: {
  title?: string;
  onBack?: () => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Bar>
      {onBack ? (
        <IconButton isBare icon="back" label={t('common.back')} run={onBack} />
      ) : (
        <Mark>
          <Icon name="mark" size={32} />
        </Mark>
      )}
      <Heading ref={useHeadingFocus()}>{title}</Heading>
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  min-height: 56px;
  padding-right: ${GUTTER}px;
`;

const Mark = styled.View`
  margin: 0 8px 0 ${GUTTER}px;
`;
