import { combineSlices, configureStore } from "@reduxjs/toolkit";
import {
  FLUSH,
  PERSIST,
  REHYDRATE,
  createMigrate,
  persistReducer,
  persistStore,
} from "redux-persist";
import { reportError } from "../services/crashReports";
import { MIGRATIONS, STORED_FORM } from "./migrations";
import { slices } from "./slices";
import { leadQueueSlice } from "./slices/leadQueue";
import { storage } from "./storage";

export const store = configureStore({
  // With a timeout, a slow start would overwrite what is stored with an empty state.
  reducer: persistReducer(
    {
      key: "client",
      storage,
      serialize: false,
      deserialize: false,
      writeFailHandler: reportError,
      timeout: 0,
      blacklist: [leadQueueSlice.name],
      version: STORED_FORM,
      migrate: createMigrate(MIGRATIONS),
    },
    combineSlices(...slices),
  ),
  middleware: (defaults) =>
    defaults({ serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] } }),
});

export const persistor = persistStore(store);
