import * as v from 'valibot';

import {sendText} from '../../../src/redux/conversationThunks';
import {PHONE_NAME_SCHEMA, RECIPIENT_NAME_SCHEMA} from '../fieldSchemas';
import {trackDelivery} from '../trackDelivery';

export default {
  fields: {
    phoneName: PHONE_NAME_SCHEMA,
    recipientName: RECIPIENT_NAME_SCHEMA,
    text: v.string(),
  },
  startAction: action =>
    trackDelivery(action, conversationId =>
      action.phone.dispatch(
        sendText({conversationId, text: action.event.text}),
      ),
    ),
};
