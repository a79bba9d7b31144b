import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';

import {
  getNameLength,
  MAX_NAME_LENGTH,
  normalizeName,
} from '../../utils/profile';
import {useErrorText} from '../hooks/useErrorText';
import {useFormat} from '../hooks/useFormat';
import AppText from '../kit/AppText';
import Avatar from '../kit/Avatar';
import SectionLabel from '../kit/SectionLabel';
import SwatchPicker from '../kit/SwatchPicker';
import TextField from '../kit/TextField';

const COLOR_NAMES = [
  'orange',
  'gold',
  'olive',
  'green',
  'teal',
  'cyan',
  'blue',
  'indigo',
  'purple',
  'pink',
  'brown',
  'gray',
];

/** @param props.form The result of `useProfileForm`. */
const ProfileFields = ({
  form: {values, errorCode, updateValues, submitForm},
}) => {
  const {t} = useTranslation();
  const {profileColors} = useTheme();
  const {formatNumber} = useFormat();
  const getErrorText = useErrorText();
  const nameLength = getNameLength(values.name);
  const isTooLong = nameLength > MAX_NAME_LENGTH;

  return (
    <>
      <TextField
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        error={getErrorText(isTooLong ? 'NAME_TOO_LONG' : errorCode)}
        value={values.name}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="done"
        leading={
          <Avatar
            name={normalizeName(values.name)}
            color={values.color}
            size={36}
          />
        }
        trailing={
          <AppText
            aria-hidden
            variant="secondary"
            tone={isTooLong ? 'danger' : 'secondaryText'}
            maxScale={1.15}
          >
            {`${formatNumber(nameLength)}/${formatNumber(MAX_NAME_LENGTH)}`}
          </AppText>
        }
        onChangeText={name => updateValues({name})}
        onSubmitEditing={submitForm}
      />
      <ColorField>
        <SectionLabel>{t('profile.color')}</SectionLabel>
        <SwatchPicker
          label={t('profile.color')}
          columnCount={6}
          swatches={profileColors.map((color, index) => ({
            color,
            label: t(`colors.${COLOR_NAMES[index]}`),
          }))}
          selectedIndex={values.color}
          onSelect={color => updateValues({color})}
        />
      </ColorField>
    </>
  );
};

const ColorField = styled.View`
  gap: 4px;
`;

export default ProfileFields;
