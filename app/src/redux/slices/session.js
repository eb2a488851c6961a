import { createSlice } from "@reduxjs/toolkit";

const initialState = { signedIn: false, memberId: null, lockout: null, expired: false };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn: () => ({ ...initialState, signedIn: true }),
    recognised: (state, { payload: memberId }) => ({ ...state, memberId, lockout: null }),
    /** `{code, message, memberId}`, the code being `partner_suspended` or `member_deactivated`. */
    lockedOut: (state, { payload: lockout }) => ({ ...state, lockout }),
    /** `duties` stands for those under which the stored records were read. */
    dutiesNoted: (state, { payload: { duties } }) => ({ ...state, duties }),
    /** The token stopped working. Drafts and unsent work wait for the same account. */
    sessionExpired: () => ({ ...initialState, expired: true }),
    /** The user chose to leave. Slices drop what they hold for `payload.memberId`. */
    signedOut: () => initialState,
  },
});

export const { signedIn, recognised, lockedOut, dutiesNoted, sessionExpired, signedOut } =
  sessionSlice.actions;
export const selectSession = (state) => state.session;
