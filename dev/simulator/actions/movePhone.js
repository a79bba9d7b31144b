import {NUMBER_SCHEMA, PHONE_NAME_SCHEMA} from '../fieldSchemas';

export default {
  fields: {phoneName: PHONE_NAME_SCHEMA, x: NUMBER_SCHEMA, y: NUMBER_SCHEMA},
  startAction: ({phone, event}) => {
    phone.moveTo(event.x, event.y);
  },
};
