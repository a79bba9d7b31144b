import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useTheme} from 'styled-components/native';

import licenses from '../../assets/licenses.json';
import {isolateForDirection} from '../../utils/text';
import Divider from '../kit/Divider';
import ListRow from '../kit/ListRow';
import ScreenLayout from '../kit/ScreenLayout';

const LicensesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {direction} = useTheme();
  return (
    <ScreenLayout title={t('licenses.title')} tone="surface">
      <FlatList
        data={licenses.packages}
        keyExtractor={({name}) => name}
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        renderItem={({item}) => (
          <ListRow
            title={isolateForDirection(item.name, direction)}
            subtitle={item.license}
            onPress={() => navigation.navigate('LicenseText', item)}
          />
        )}
      />
    </ScreenLayout>
  );
};

export default LicensesScreen;
