import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {ActionButton} from '@/components/ActionButton';
import {ListPage} from '@/components/ListPage';
import {PlaceEntry} from '@/components/PlaceEntry';
import {StatusLine} from '@/components/StatusLine';
import {TextField} from '@/components/TextField';
import {HelpText} from '@/components/Typography';
import {useCore} from '@/hooks/useWiring';
import {clauses} from '@/i18n/phrases';
import type {SearchResult} from '@/models/Lookup';
import {REUSE_SCREEN} from '@/navigation/routes';
import {tidyText} from '@/utils/text';

import {usePlaceSearch} from './usePlaceSearch';

export function FindScreen(): ReactElement {
  const {t} = useTranslation();
  const {speech} = useCore();
  const {navigate} = useNavigation();
  const {results, isSearching, find} = usePlaceSearch();
  const [typed, setTyped] = useState('');

  function submit(): void {
    const text = tidyText(typed);
    if (text) {
      Keyboard.dismiss();
      find(text);
    } else {
      speech.answer('search', t('search.empty'));
    }
  }

  return (
    <ListPage
      items={results}
      keyOf={result => clauses(result.name, whereabouts(result))}
      renderRow={place => (
        <PlaceEntry
          title={place.name}
          details={[whereabouts(place)]}
          onPress={() => navigate('Explore', {place: {...place}}, REUSE_SCREEN)}
        />
      )}>
      <TextField
        label={t('search.field')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        returnKeyType="search"
        autoCorrect={false}
      />
      <ActionButton
        emphasis="primary"
        icon="search"
        label={t('search.submit')}
        isBusy={isSearching}
        run={submit}
      />
      <StatusLine feature="search" placeholder={t('search.invitation')} />
      {results.length > 0 && <HelpText>{t('common.attribution')}</HelpText>}
    </ListPage>
  );
}

/** Leaves out what the name already says. */
function whereabouts({name, street, locality, country}: SearchResult): string {
  return clauses(
    !name.includes(street) && street,
    locality !== name && locality,
    country !== name && country,
  );
}
