import {useTranslation} from 'react-i18next';

import privacyPolicy from '../../assets/privacyPolicy.json';
import AppText from '../kit/AppText';
import Notice from '../kit/Notice';
import Panel from '../kit/Panel';
import ScreenLayout from '../kit/ScreenLayout';

/** A summary in the user's language, above the full policy in English. */
const PrivacyPolicyScreen = () => {
  const {t} = useTranslation();
  return (
    <ScreenLayout isScrollable title={t('privacyPolicy.title')}>
      <Notice
        variant="success"
        icon="verified-user"
        message={t('privacyPolicy.summary')}
      />
      {privacyPolicy.map(({title, paragraphs}) => (
        <Panel key={title} isPadded>
          <AppText role="heading" variant="label" isUserText>
            {title}
          </AppText>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} variant="secondary" isUserText selectable>
              {paragraph}
            </AppText>
          ))}
        </Panel>
      ))}
    </ScreenLayout>
  );
};

export default PrivacyPolicyScreen;
