import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionButton} from '@/components/ActionButton';
import {Choices} from '@/components/Choices';
import {FavouriteList} from '@/components/FavouriteList';
import {Stack} from '@/components/Layout';
import {Page} from '@/components/Page';
import {Heading, HelpText} from '@/components/Typography';
import {useFocusOnChange} from '@/hooks/useFocusOnChange';
import {useSettings} from '@/hooks/useSettings';
import {useCore} from '@/hooks/useWiring';
import {distanceWords} from '@/i18n/phrases';
import type {Favourite} from '@/models/Favourite';
import {AREA_RADII_M} from '@/models/OfflineArea';

const DEFAULT_RADIUS_M = 1000;

export function NewAreaScreen(): ReactElement {
  const {t} = useTranslation();
  const {areas} = useCore();
  const {units} = useSettings();
  const {goBack} = useNavigation();
  const [centre, setCentre] = useState<Favourite | null>(null);
  const [radiusM, setRadiusM] = useState(DEFAULT_RADIUS_M);
  const heading = useFocusOnChange(centre);

  if (!centre) {
    return (
      <FavouriteList
        feature="areas"
        controlsOf={favourite => ({onPress: () => setCentre(favourite)})}>
        <Heading ref={heading}>{t('areas.choose')}</Heading>
      </FavouriteList>
    );
  }

  const download = (): void => {
    areas.add(centre, radiusM);
    goBack();
  };

  return (
    <Page>
      <Heading ref={heading}>{t('areas.around', {name: centre.name})}</Heading>
      <Choices
        title={t('areas.radius')}
        values={AREA_RADII_M}
        labelOf={metres => distanceWords(metres, units)}
        chosen={radiusM}
        onChoose={setRadiusM}
      />
      <HelpText>{t('areas.contents')}</HelpText>
      <Stack $gap={8}>
        <ActionButton
          emphasis="primary"
          icon="download"
          label={t('areas.download')}
          run={download}
        />
        <ActionButton
          label={t('areas.chooseAgain')}
          run={() => setCentre(null)}
        />
      </Stack>
    </Page>
  );
}
