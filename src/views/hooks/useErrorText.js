import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

/** Returns the translation key for an error or an error code. */
export const getErrorKey = (i18n, errorOrCode) => {
  const key = `errors.${errorOrCode?.code ?? errorOrCode}`;
  return i18n.exists(key) ? key : 'errors.UNKNOWN';
};

/** Returns `getErrorText(errorOrCode)`, which maps no error to null. */
export const useErrorText = () => {
  const {t, i18n} = useTranslation();
  return useCallback(
    errorOrCode => (errorOrCode ? t(getErrorKey(i18n, errorOrCode)) : null),
    [t, i18n],
  );
};
