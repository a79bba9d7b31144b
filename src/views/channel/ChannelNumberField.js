import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';
import * as v from 'valibot';

import {
  CHANNEL_NUMBER_SCHEMA,
  MAX_CHANNEL_NUMBER,
  MIN_CHANNEL_NUMBER,
} from '../../mesh/channel';
import AppTextInput from '../kit/AppTextInput';
import DirectionView from '../kit/DirectionView';
import FieldMessage from '../kit/FieldMessage';
import IconButton from '../kit/IconButton';
import {formatChannelNumber} from './useChannelForm';

/** Steps like a radio's dial: 99 is followed by 1. */
const stepChannelNumber = (text, step) => {
  const {success, output} = v.safeParse(CHANNEL_NUMBER_SCHEMA, text);
  const number = success ? output + step : MIN_CHANNEL_NUMBER;
  if (number < MIN_CHANNEL_NUMBER) {
    return MAX_CHANNEL_NUMBER;
  }
  return number > MAX_CHANNEL_NUMBER ? MIN_CHANNEL_NUMBER : number;
};

const ChannelNumberField = ({value, error, onChangeText}) => {
  const {t} = useTranslation();
  const handleStep = step =>
    onChangeText(formatChannelNumber(stepChannelNumber(value, step)));

  return (
    <View>
      <Row direction="ltr">
        <IconButton
          icon="remove"
          variant="outlined"
          size={56}
          label={t('channel.previous')}
          onPress={() => handleStep(-1)}
        />
        <NumberInput
          variant="display"
          aria-label={t('channel.number')}
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
          value={value}
          $hasError={Boolean(error)}
          onChangeText={onChangeText}
        />
        <IconButton
          icon="add"
          variant="outlined"
          size={56}
          label={t('channel.next')}
          onPress={() => handleStep(1)}
        />
      </Row>
      <FieldMessage error={error} isCentered />
    </View>
  );
};

const Row = styled(DirectionView)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 20px;
  margin-bottom: 4px;
`;

const NumberInput = styled(AppTextInput)`
  width: 120px;
  height: 76px;
  text-align: center;
  border-bottom-width: 2px;
  border-color: ${({theme: {colors}, $hasError}) =>
    $hasError ? colors.danger : colors.divider};
`;

export default ChannelNumberField;
