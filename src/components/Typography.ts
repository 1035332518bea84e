import styled from 'styled-components/native';

import {type Colour, FONT, type Theme} from '@/constant/theme';

export const BodyText = styled.Text<{
  $colour?: Colour;
  $size?: keyof Theme['type'];
  $weight?: keyof typeof FONT;
}>`
  flex-shrink: 1;
  font-family: ${({$weight = 'regular'}) => FONT[$weight]};
  font-size: ${({theme, $size = 'body'}) => theme.type[$size].size}px;
  line-height: ${({theme, $size = 'body'}) => theme.type[$size].lineHeight}px;
  font-variant: stylistic-six;
  color: ${({theme, $colour = 'text'}) => theme.colour[$colour]};
`;

export const HelpText = styled(BodyText).attrs({
  $size: 'small',
  $colour: 'textMuted',
})``;

export const StrongText = styled(BodyText).attrs({$weight: 'bold'})``;

export const LeadText = styled(StrongText).attrs({$size: 'title'})``;

export const LargeText = styled(StrongText).attrs({$size: 'large'})``;

export const Heading = styled(LeadText).attrs({accessibilityRole: 'header'})``;
