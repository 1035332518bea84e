import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionButton} from '@/components/ActionButton';
import {ButtonRow} from '@/components/Layout';
import {useCore} from '@/hooks/useWiring';

export function AddButtons(): ReactElement {
  const {t} = useTranslation();
  const {transfer} = useCore();
  const {navigate} = useNavigation();
  const [isReading, setIsReading] = useState(false);

  async function importFile(): Promise<void> {
    setIsReading(true);
    const hasPlan = await transfer.openFile();
    setIsReading(false);
    if (hasPlan) {
      navigate('Import');
    }
  }

  return (
    <ButtonRow>
      <ActionButton
        emphasis="primary"
        icon="plus"
        label={t('favourites.add')}
        run={() => navigate('Editor', {position: 'current'})}
      />
      <ActionButton
        icon="download"
        label={t('transfer.import')}
        isBusy={isReading}
        run={importFile}
      />
    </ButtonRow>
  );
}
