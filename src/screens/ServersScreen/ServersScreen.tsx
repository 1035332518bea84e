import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ActionButton} from '@/components/ActionButton';
import {Callout} from '@/components/Callout';
import {FormField} from '@/components/FormField';
import {Stack} from '@/components/Layout';
import {Page} from '@/components/Page';
import {BodyText} from '@/components/Typography';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useCore} from '@/hooks/useWiring';
import {PUBLIC_SERVERS, settingsSchema} from '@/models/Settings';

const NAMES = ['nominatimUrl', 'overpassUrl'] as const;
const serversSchema = settingsSchema.pick({
  nominatimUrl: true,
  overpassUrl: true,
});

export function ServersScreen(): ReactElement {
  const {t} = useTranslation();
  const {settings, speech} = useCore();
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(serversSchema, {
      error: () => t('settings.httpsOnly'),
    }),
    defaultValues: serversSchema.parse(settings.current),
  });
  const close = useDiscardGuard(formState.isDirty);

  function save(servers: typeof PUBLIC_SERVERS): void {
    if (NAMES.every(name => settings.change(name, servers[name]))) {
      speech.answer('settings', t('settings.serversSaved'));
      close();
    } else {
      setError('root', {type: 'storage'});
    }
  }

  return (
    <Page>
      <BodyText>{t('settings.serversHelp')}</BodyText>
      {NAMES.map(name => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`settings.${name}`)}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}
      {formState.errors.root && <Callout text={t('common.notSaved')} />}
      <Stack $gap={8}>
        <ActionButton
          emphasis="primary"
          label={t('common.save')}
          run={handleSubmit(save, () =>
            speech.answer('settings', t('settings.httpsOnly')),
          )}
        />
        <ActionButton
          label={t('settings.resetServers')}
          run={() => save(PUBLIC_SERVERS)}
        />
      </Stack>
    </Page>
  );
}
