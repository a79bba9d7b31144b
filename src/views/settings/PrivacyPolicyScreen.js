import {useTranslation} from 'react-i18next';

import AppText from '../kit/AppText';
import Notice from '../kit/Notice';
import Panel from '../kit/Panel';
import ScreenLayout from '../kit/ScreenLayout';

const PrivacyPolicyScreen = () => {
  const {t} = useTranslation();
  const sections = t('privacyPolicy.sections', {returnObjects: true});
  return (
    <ScreenLayout isScrollable title={t('privacyPolicy.title')}>
      <Notice
        variant="success"
        icon="verified-user"
        message={t('privacyPolicy.summary')}
      />
      {Object.values(sections).map(({title, body}) => (
        <Panel key={title} isPadded>
          <AppText role="heading" variant="label">
            {title}
          </AppText>
          {body.split('\n').map(paragraph => (
            <AppText key={paragraph} variant="secondary" selectable>
              {paragraph}
            </AppText>
          ))}
        </Panel>
      ))}
    </ScreenLayout>
  );
};

export default PrivacyPolicyScreen;
