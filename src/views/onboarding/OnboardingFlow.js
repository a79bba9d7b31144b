import {useState} from 'react';

import {useBackButton} from '../hooks/useBackButton';
import PermissionsStep from './PermissionsStep';
import ProfileStep from './ProfileStep';

const OnboardingFlow = () => {
  const [hasProfile, setHasProfile] = useState(false);
  useBackButton(hasProfile, () => setHasProfile(false));
  return hasProfile ? (
    <PermissionsStep />
  ) : (
    <ProfileStep onSaved={() => setHasProfile(true)} />
  );
};

export default OnboardingFlow;
