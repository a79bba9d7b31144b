import {useTranslation} from 'react-i18next';

import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';
import OnboardingLayout from './OnboardingLayout';
import ProfileFields from './ProfileFields';
import {useProfileForm} from './useProfileForm';

const ProfileStep = ({onSaved}) => {
  const {t} = useTranslation();
  const form = useProfileForm(onSaved);
  return (
    <OnboardingLayout
      hasLogo
      title={t('app.name')}
      message={t('app.tagline')}
      footer={
        <PillButton
          label={t('common.continue')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ProfileFields form={form} />
      <Notice
        icon="download-for-offline"
        message={t('onboarding.installFirst')}
      />
    </OnboardingLayout>
  );
};

export default ProfileStep;
