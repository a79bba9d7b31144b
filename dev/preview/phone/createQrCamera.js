import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {encodeInvite} from '../../../src/mesh/channel';
import {getSafetyNumber} from '../../../src/redux/peerThunks';
import {selectPeerById} from '../../../src/redux/peersSlice';
import Chip from '../../../src/views/kit/Chip';

const FOREIGN_CODE = {label: 'Another code', text: 'Not an Earshot code'};

const listCodesShownBy = async (other, scanner) => {
  const {profile, connection} = other.getState();
  const codes = [
    {label: `${profile.name}: invite`, text: encodeInvite(connection.channel)},
  ];
  if (selectPeerById(other.getState(), scanner.id)) {
    const {qrText} = await other.dispatch(getSafetyNumber(scanner.id));
    codes.push({label: `${profile.name}: safety number`, text: qrText});
  }
  return codes;
};

/** A `views.QrCamera` that offers the codes which the other phones can show. */
export const createQrCamera = (phone, phones) => {
  const listCodes = async () => {
    const lists = await Promise.all(
      phones
        .filter(other => other !== phone && other.getState().profile.name)
        .map(other => listCodesShownBy(other, phone)),
    );
    return [...lists.flat(), FOREIGN_CODE];
  };

  const QrCamera = ({onCode, style}) => {
    const [codes, setCodes] = useState([]);
    useEffect(() => {
      listCodes().then(setCodes);
    }, []);
    return (
      <View style={[style, styles.codes]}>
        {codes.map(({label, text}, index) => (
          <Chip
            key={index}
            icon="qr-code"
            label={label}
            onPress={() => onCode(text)}
          />
        ))}
      </View>
    );
  };
  return QrCamera;
};

const styles = StyleSheet.create({
  codes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    justifyContent: 'center',
    gap: 8,
    padding: 12,
  },
});
