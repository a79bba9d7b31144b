import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import ConfirmDialog from '../kit/ConfirmDialog';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import ScreenLayout from '../kit/ScreenLayout';
import ProfileFields from '../onboarding/ProfileFields';
import {useProfileForm} from '../onboarding/useProfileForm';

const ProfileScreen = ({navigation}) => {
  const {t} = useTranslation();
  const profile = useSelector(state => state.profile);
  const [isSaved, setIsSaved] = useState(false);
  const [leaveAction, setLeaveAction] = useState(null);
  const form = useProfileForm(() => setIsSaved(true));
  const hasChanges =
    form.values.name !== profile.name || form.values.color !== profile.color;

  usePreventRemove(hasChanges && !isSaved, ({data}) =>
    setLeaveAction(data.action),
  );
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <ScreenLayout
      isScrollable
      title={t('profile.edit')}
      footer={
        <PillButton
          label={t('common.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Panel isPadded>
        <ProfileFields form={form} />
      </Panel>
      <ConfirmDialog
        isVisible={leaveAction !== null}
        isDestructive
        title={t('common.discardTitle')}
        confirmLabel={t('common.discard')}
        onConfirm={() => navigation.dispatch(leaveAction)}
        onClose={() => setLeaveAction(null)}
      />
    </ScreenLayout>
  );
};

export default ProfileScreen;
