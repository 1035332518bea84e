import type {PropsWithChildren, ReactElement} from 'react';
import styled from 'styled-components/native';

import {Ruled} from '@/components/Layout';
import {Heading} from '@/components/Typography';

export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  return (
    <Frame>
      <Heading $colour="accent">{title}</Heading>
      {children}
    </Frame>
  );
}

const Frame = styled(Ruled)`
  gap: 16px;
  margin: 4px 0 0;
  padding-top: 16px;
`;
