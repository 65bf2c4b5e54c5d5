import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import legalDocuments from '../../assets/legal.json';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';

const DOCUMENT_NAMES = ['terms', 'privacy'] as const;

export function LegalScreen() {
  const {t} = useTranslation();
  const [documentName, setDocumentName] =
    useState<(typeof DOCUMENT_NAMES)[number]>('terms');

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('settings.legal')} leading="back" />}>
      <SegmentedControl
        label={t('settings.legal')}
        options={DOCUMENT_NAMES.map(name => ({
          value: name,
          label: legalDocuments[name].title,
        }))}
        value={documentName}
        onChange={setDocumentName}
      />
      <Card>
        {legalDocuments[documentName].sections.map(({heading, body}) => (
          <Section key={heading} title={heading} isProminent>
            <AppText variant="secondary" color="textMuted">
              {body}
            </AppText>
          </Section>
        ))}
      </Card>
    </ScrollScreen>
  );
}
