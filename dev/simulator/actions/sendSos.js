// STUB: the sos owner replaces this file.
import {PHONE_NAME_SCHEMA} from '../fieldSchemas';

export default {
  fields: {phoneName: PHONE_NAME_SCHEMA},
  startAction: () => {},
};
