import type {ComponentProps, ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';

import type {IconName} from '@/assets/icons';
import {clauses} from '@/i18n/phrases';

import {Icon} from './Icon';
import {Tappable} from './Tappable';
import {BodyText, HelpText} from './Typography';

interface Props extends Partial<
  Pick<
    ComponentProps<typeof Tappable>,
    'role' | 'isChecked' | 'actions' | 'style'
  >
> {
  title: string;
  onPress: () => void;
  /** Lines under the title, which are read out as part of the row's name. */
  details?: string[];
  /** A line under the title, which is read out as a hint. */
  help?: string;
  icon?: IconName;
  /** Takes the place of the chevron. */
  mark?: ReactNode;
}

export function ListRow({
  title,
  details = [],
  help,
  icon,
  role = 'button',
  mark = <Icon name="chevron" colour="border" />,
  ...control
}: Props): ReactElement {
  return (
    <Row
      {...control}
      role={role}
      label={clauses(title, ...details)}
      hint={help}>
      {icon && <Icon name={icon} />}
      <Words>
        <BodyText $weight="medium">{title}</BodyText>
        {[...details, help].filter(Boolean).map((line, index) => (
          <HelpText key={index}>{line}</HelpText>
        ))}
      </Words>
      {mark}
    </Row>
  );
}

const Row = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 64px;
  padding: 10px 0;
  border-radius: 8px;
`;

const Words = styled.View`
  flex: 1;
`;
