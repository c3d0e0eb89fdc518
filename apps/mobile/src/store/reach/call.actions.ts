import { createAction } from '@reduxjs/toolkit';

/** Dispatched when the user presses Accept, before the reply is written to Firestore. */
export const callAccepted = createAction('reach/callAccepted');
