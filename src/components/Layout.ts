import styled from 'styled-components/native';

import {GUTTER, READABLE_WIDTH} from '@/constant/theme';

export const Stack = styled.View<{$gap?: number}>`
  gap: ${({$gap = 12}) => $gap}px;
`;

/** Buttons side by side, which wrap when the text is large. */
export const ButtonRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
`;

export const Card = styled(Stack)`
  padding: 16px;
  border-radius: 12px;
  background-color: ${({theme}) => theme.colour.surface};
`;

/** An item in a list, under a line. */
export const Ruled = styled.View`
  margin: 0 ${GUTTER}px;
  border-top-width: 1px;
  border-top-color: ${({theme}) => theme.colour.border};
`;

export const ReadableWidth = styled.View`
  width: 100%;
  max-width: ${READABLE_WIDTH}px;
  align-self: center;
`;

export const PageColumn = styled(ReadableWidth)`
  gap: 16px;
  padding: 12px ${GUTTER}px ${GUTTER}px;
`;
