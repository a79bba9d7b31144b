import {configureStore} from '@reduxjs/toolkit';

import app from './appSlice';
import checks from './checksSlice';
import connection from './connectionSlice';
import conversations from './conversationsSlice';
import peers from './peersSlice';
import phrases from './phrasesSlice';
import profile from './profileSlice';
import settings from './settingsSlice';
import sos from './sosSlice';
import transfers from './transfersSlice';
import voice from './voiceSlice';

/** Returns the store of one phone. Thunks receive `context` as third argument. */
export const createStore = context =>
  configureStore({
    reducer: {
      app,
      checks,
      connection,
      conversations,
      peers,
      phrases,
      profile,
      settings,
      sos,
      transfers,
      voice,
    },
    // Both development checks walk the whole state on every dispatch, which
    // would dominate a simulation of 100 phones.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
