import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListRow} from '@/components/ListRow';
import {useSheet} from '@/hooks/useSheet';
import {useCore} from '@/hooks/useWiring';

export function DataRows(): ReactElement {
  const {t} = useTranslation();
  const {clearLookups} = useCore();
  const {navigate} = useNavigation();
  const showSheet = useSheet();

  function confirmClear(): void {
    showSheet({
      title: t('settings.clearTitle'),
      text: t('settings.clearText'),
      actions: [
        {label: t('settings.clear'), emphasis: 'danger', run: clearLookups},
      ],
      dismissLabel: t('common.cancel'),
    });
  }

  return (
    <View>
      <ListRow
        title={t('settings.servers')}
        onPress={() => navigate('Servers')}
      />
      <ListRow
        title={t('settings.clearLookups')}
        help={t('settings.clearLookupsHelp')}
        onPress={confirmClear}
      />
      <ListRow title={t('settings.about')} onPress={() => navigate('About')} />
    </View>
  );
}
