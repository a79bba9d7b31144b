import {goOnline} from '../../../src/redux/connectionThunks';
import {PHONE_NAME_SCHEMA} from '../fieldSchemas';

export default {
  fields: {phoneName: PHONE_NAME_SCHEMA},
  startAction: async ({phone}) => {
    await phone.restart();
    await phone.dispatch(goOnline());
  },
};
