import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import licenses from '../../assets/licenses.json';
import Divider from '../kit/Divider';
import ListRow from '../kit/ListRow';
import ScreenLayout from '../kit/ScreenLayout';

const LicensesScreen = ({navigation}) => {
  const {t} = useTranslation();
  return (
    <ScreenLayout title={t('licenses.title')} tone="surface">
      <FlatList
        data={licenses.packages}
        keyExtractor={({name}) => name}
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        renderItem={({item}) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            onPress={() => navigation.navigate('LicenseText', item)}
          />
        )}
      />
    </ScreenLayout>
  );
};

export default LicensesScreen;
