import {StyleSheet, View} from 'react-native';

import {encodeInvite} from '../../../src/mesh/channel';
import {getSafetyNumber} from '../../../src/redux/peerThunks';
import {selectPeerById} from '../../../src/redux/peersSlice';
import Chip from '../../../src/views/kit/Chip';

const FOREIGN_CODE = {
  label: 'Another code',
  readText: () => 'Not an Earshot code',
};

// A code is read when it is pressed, since the other phone can change meanwhile.
const listCodesShownBy = (other, scanner) => {
  const {name} = other.getState().profile;
  const invite = {
    label: `${name}: invite`,
    readText: () => encodeInvite(other.getState().connection.channel),
  };
  const safetyNumber = {
    label: `${name}: safety number`,
    readText: async () =>
      (await other.dispatch(getSafetyNumber(scanner.id))).qrText,
  };
  return selectPeerById(other.getState(), scanner.id)
    ? [invite, safetyNumber]
    : [invite];
};

/** A `views.QrCamera` that offers the codes which the other phones can show. */
export const createQrCamera = (phone, phones) => {
  const listCodes = () => [
    ...phones
      .filter(other => other !== phone && other.getState().profile.name)
      .flatMap(other => listCodesShownBy(other, phone)),
    FOREIGN_CODE,
  ];

  const QrCamera = ({onCode, style}) => (
    <View style={[style, styles.codes]}>
      {listCodes().map(({label, readText}, index) => (
        <Chip
          key={index}
          icon="qr-code"
          label={label}
          onPress={async () => onCode(await readText())}
        />
      ))}
    </View>
  );
  return QrCamera;
};

const styles = StyleSheet.create({
  codes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    justifyContent: 'center',
    gap: 8,
    padding: 12,
  },
});
