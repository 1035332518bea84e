import {
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {type ReactElement, useLayoutEffect} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ActionButton} from '@/components/ActionButton';
import {Choices} from '@/components/Choices';
import {FormField} from '@/components/FormField';
import {LocationCallout} from '@/components/LocationCallout';
import {Page} from '@/components/Page';
import {StatusLine} from '@/components/StatusLine';
import {SwitchRow} from '@/components/SwitchRow';
import {useSettings} from '@/hooks/useSettings';
import type {Routes} from '@/navigation/routes';

import {useEditor} from './useEditor';

export function EditorScreen(): ReactElement {
  const {t} = useTranslation();
  const {units} = useSettings();
  const navigation = useNavigation();
  const subject = useRoute<RouteProp<Routes, 'Editor'>>().params;
  const {control, positionChoices, isSaving, hasFailed, submit} =
    useEditor(subject);
  const position = useController({control, name: 'position'}).field;
  const alertEnabled = useController({control, name: 'alertEnabled'}).field;

  useLayoutEffect(() => {
    if (subject.position === 'saved') {
      navigation.setOptions({title: t('editor.editTitle')});
    }
  }, [navigation, subject, t]);

  return (
    <Page>
      <FormField control={control} name="name" label={t('editor.name')} />
      <FormField
        control={control}
        name="address"
        label={t('editor.address')}
        autoCorrect={false}
      />
      <Choices
        title={t('editor.position')}
        values={positionChoices}
        labelOf={choice => t(`editor.positions.${choice}`)}
        chosen={position.value}
        onChoose={position.onChange}
      />
      {position.value === 'current' && <LocationCallout />}
      <SwitchRow
        title={t('editor.alert')}
        help={t('editor.alertHelp')}
        isOn={alertEnabled.value}
        onChange={alertEnabled.onChange}
      />
      <FormField
        control={control}
        name="alertDistance"
        label={t(`editor.alertDistance.${units}`)}
        inputMode="decimal"
        multiline={false}
      />
      {hasFailed && (
        <StatusLine feature="favourites" placeholder={t('editor.notSaved')} />
      )}
      <ActionButton
        emphasis="primary"
        label={t('common.save')}
        isBusy={isSaving}
        run={submit}
      />
    </Page>
  );
}
