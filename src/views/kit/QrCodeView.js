import {useTranslation} from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import styled, {useTheme} from 'styled-components/native';

/** Dark on white in every theme, because scanners miss inverted codes. */
const QrCodeView = ({value, size = 192}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <QuietZone accessible role="img" aria-label={t('qr.code')}>
      <QRCode
        value={value}
        size={size}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </QuietZone>
  );
};

const QuietZone = styled.View`
  align-self: center;
  padding: 16px;
  border-radius: 16px;
  background-color: ${({theme}) => theme.colors.qrBackground};
`;

export default QrCodeView;
