import {useTranslation} from 'react-i18next';

import ActionSheet from '../kit/ActionSheet';
import {useSetting} from './useSetting';

const ICONS_BY_LEVEL = {low: 'air', medium: 'forest', high: 'nights-stay'};

const VoxSheet = ({isVisible, onClose}) => {
  const {t} = useTranslation();
  const [voxLevel, setVoxLevel] = useSetting('voxLevel');

  const createAction = (level, fields) => ({
    ...fields,
    isSelected: level === voxLevel,
    onPress: () => setVoxLevel(level),
  });

  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('walkie.vox.title')}
      actions={[
        createAction(null, {icon: 'voice-over-off', label: t('common.off')}),
        ...Object.entries(ICONS_BY_LEVEL).map(([level, icon]) =>
          createAction(level, {
            icon,
            label: t(`walkie.vox.${level}`),
            subtitle: t(`walkie.vox.${level}Hint`),
          }),
        ),
      ]}
      onClose={onClose}
    />
  );
};

export default VoxSheet;
