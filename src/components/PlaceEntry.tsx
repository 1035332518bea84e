import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {useSheet} from '@/hooks/useSheet';

import {IconButton} from './IconButton';
import {Ruled} from './Layout';
import {ListRow} from './ListRow';

/** A row in a list of places. Its custom actions are also in a sheet, for use by sight. */
export function PlaceEntry(row: ComponentProps<typeof ListRow>): ReactElement {
  const {t} = useTranslation();
  const showSheet = useSheet();
  const {title, actions} = row;
  return (
    <Line>
      <WideRow {...row} mark={actions ? null : row.mark} />
      {actions && (
        <IconButton
          isBare
          icon="more"
          label={t('common.moreFor', {name: title})}
          run={() =>
            showSheet({title, actions, dismissLabel: t('common.close')})
          }
        />
      )}
    </Line>
  );
}

const Line = styled(Ruled)`
  flex-direction: row;
  align-items: center;
`;

const WideRow = styled(ListRow)`
  flex: 1;
`;
