import licenses from '../../assets/licenses.json';
import {isolateText} from '../../utils/text';
import AppText from '../kit/AppText';
import ScreenLayout from '../kit/ScreenLayout';

const LicenseTextScreen = ({route}) => {
  const {name, license, textIndex} = route.params;
  return (
    <ScreenLayout
      isScrollable
      title={isolateText(name)}
      subtitle={license}
      tone="surface"
    >
      <AppText variant="secondary" isUserText selectable>
        {licenses.texts[textIndex]}
      </AppText>
    </ScreenLayout>
  );
};

export default LicenseTextScreen;
