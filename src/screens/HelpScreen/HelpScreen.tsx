import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '@/components/Layout';
import {Page} from '@/components/Page';
import {BodyText, Heading} from '@/components/Typography';

const TOPICS = [
  'voiceOver',
  'talkBack',
  'actions',
  'monitor',
  'privacy',
] as const;

export function HelpScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Page>
      {TOPICS.map(topic => (
        <Card key={topic}>
          <Heading>{t(`help.${topic}.title`)}</Heading>
          {t(`help.${topic}.text`)
            .split('\n')
            .map(paragraph => (
              <BodyText key={paragraph}>{paragraph}</BodyText>
            ))}
        </Card>
      ))}
    </Page>
  );
}
