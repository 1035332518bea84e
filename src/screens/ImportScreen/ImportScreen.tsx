import {useNavigation} from '@react-navigation/native';
import {useStore} from 'jotai';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {importPlanAtom} from '@/atoms/saved';
import {ActionButton} from '@/components/ActionButton';
import {ButtonRow, Ruled} from '@/components/Layout';
import {ListPage} from '@/components/ListPage';
import {StatusLine} from '@/components/StatusLine';
import {BodyText, HelpText} from '@/components/Typography';
import {useCore} from '@/hooks/useWiring';

export function ImportScreen(): ReactElement {
  const {t} = useTranslation();
  const {transfer} = useCore();
  const {goBack} = useNavigation();
  const store = useStore();
  // Read once, so that the rows stay while the screen slides away.
  const [plan] = useState(() => store.get(importPlanAtom));
  const count = plan?.newCount ?? 0;

  useEffect(() => () => transfer.cancelImport(), [transfer]);

  return (
    <ListPage
      items={plan?.entries ?? []}
      keyOf={(_, index) => String(index)}
      renderRow={({draft, isDuplicate}) => (
        <Entry accessible>
          <BodyText $weight="medium">{draft.name}</BodyText>
          {draft.address ? <HelpText>{draft.address}</HelpText> : null}
          {isDuplicate && (
            <HelpText $weight="bold">{t('transfer.duplicate')}</HelpText>
          )}
        </Entry>
      )}>
      <StatusLine
        feature="favourites"
        placeholder={t('transfer.toAdd', {count})}
      />
      <ButtonRow>
        {count > 0 && (
          <ActionButton
            emphasis="primary"
            label={t('transfer.confirm', {count})}
            run={() => transfer.confirmImport() && goBack()}
          />
        )}
        <ActionButton
          label={t(count > 0 ? 'common.cancel' : 'common.close')}
          run={goBack}
        />
      </ButtonRow>
    </ListPage>
  );
}

const Entry = styled(Ruled)`
  justify-content: center;
  min-height: 64px;
  padding: 10px 0;
`;
