import type {ReactElement} from 'react';

import {ListRow} from './ListRow';
import {SwitchMark} from './SwitchMark';

interface Props {
  title: string;
  help?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({title, help, isOn, onChange}: Props): ReactElement {
  return (
    <ListRow
      role="switch"
      title={title}
      help={help}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      mark={<SwitchMark isOn={isOn} />}
    />
  );
}
