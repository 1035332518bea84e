import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import type {Action} from './Action';
import {ActionButton} from './ActionButton';
import {Card} from './Layout';
import {BodyText, LeadText} from './Typography';

interface Props {
  title?: string;
  text: string;
  action?: Action;
}

/** A warning, with what to do about it. */
export function Callout({title, text, action}: Props): ReactElement {
  return (
    <Warning>
      {title ? <LeadText>{title}</LeadText> : null}
      <BodyText>{text}</BodyText>
      {action && <ActionButton {...action} />}
    </Warning>
  );
}

const Warning = styled(Card)`
  background-color: ${({theme}) => theme.colour.notice};
`;
