import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {reportTargetAtom} from '@/atoms/guidance';
import {FavouriteList} from '@/components/FavouriteList';
import {LocationCallout} from '@/components/LocationCallout';
import {StatusLine} from '@/components/StatusLine';
import {Heading} from '@/components/Typography';
import {useFocusOnChange} from '@/hooks/useFocusOnChange';
import {useCore} from '@/hooks/useWiring';

import {Trip} from './components/Trip';

export function ReportScreen(): ReactElement {
  const {t} = useTranslation();
  const {report} = useCore();
  const destination = useAtomValue(reportTargetAtom);
  const heading = useFocusOnChange(destination?.id);

  if (destination) {
    return (
      <Trip>
        <Heading ref={heading}>
          {t('report.to', {name: destination.name})}
        </Heading>
      </Trip>
    );
  }
  return (
    <FavouriteList
      feature="report"
      controlsOf={favourite => ({onPress: () => report.start(favourite)})}>
      <StatusLine feature="report" placeholder={t('report.invitation')} />
      <LocationCallout />
      <Heading ref={heading}>{t('report.choose')}</Heading>
    </FavouriteList>
  );
}
