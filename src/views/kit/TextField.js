import {useState} from 'react';
import styled from 'styled-components/native';

import AppText from './AppText';
import AppTextInput from './AppTextInput';
import FieldMessage from './FieldMessage';

const getBorderTone = (hasError, isFocused) => {
  if (hasError) {
    return 'danger';
  }
  return isFocused ? 'accent' : 'outline';
};

/** A labelled input. Other props go to the `TextInput`. */
const TextField = ({
  label,
  isLabelHidden,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field>
      {label && !isLabelHidden ? (
        <AppText variant="secondary" tone="secondaryText" isBold>
          {label}
        </AppText>
      ) : null}
      <Frame
        $tone={getBorderTone(error, isFocused)}
        $borderWidth={error || isFocused ? 2 : 1}
      >
        {leading}
        <Input
          aria-label={label}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </Frame>
      <FieldMessage error={error} hint={hint} />
    </Field>
  );
};

const Field = styled.View`
  gap: 8px;
`;

const Frame = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: ${({$borderWidth}) =>
    `${2 - $borderWidth}px ${14 - $borderWidth}px`};
  border-radius: 14px;
  border-width: ${({$borderWidth}) => $borderWidth}px;
  border-color: ${({theme, $tone}) => theme.colors[$tone]};
  background-color: ${({theme}) => theme.colors.surface};
`;

const Input = styled(AppTextInput)`
  flex: 1;
  min-height: 52px;
  max-height: 160px;
  padding: 12px 0;
`;

export default TextField;
