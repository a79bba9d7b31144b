import {useDispatch} from 'react-redux';

import {setSosStatusOpen} from '../../redux/sosSlice';
import BannerRow from './BannerRow';
import {useOwnSosSummary} from './useOwnSosSummary';

const OwnSosBanner = ({own}) => {
  const dispatch = useDispatch();
  const {isOffline, title, progress} = useOwnSosSummary(own);
  return (
    <BannerRow
      icon={isOffline ? 'portable-wifi-off' : 'wifi-tethering'}
      title={title}
      detail={progress}
      onPress={() => dispatch(setSosStatusOpen(true))}
    />
  );
};

export default OwnSosBanner;
