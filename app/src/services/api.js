import { create } from "axios";
import { DEVICE_HEADER } from "#rules/sign-in";
import { SECOND } from "#rules/time";
import { ApiError } from "./apiError";
import { isConnected, noteServerAnswers } from "./connection";
import { noteFailedRequest, reportError } from "./crashReports";
import { SERVER_ADDRESS } from "./serverAddress";
import { noteServerTime } from "./serverClock";
import { deviceVault } from "./tokenVault";

export const REQUEST_TIMEOUT = 15 * SECOND;

let token = null;
let onRefusal = () => {};

export const setToken = (value) => {
  token = value;
};

/** For the few requests that do not go through `api`, such as a download or a picture. */
export const authHeaders = () => (token ? { Authorization: `Bearer ${token}` } : {});

/** `handler(error, path)` hears of every failed request that was made with the present token. */
export const setRefusalHandler = (handler) => {
  onRefusal = handler;
};

/** An axios instance for our server only. It rejects with an ApiError. */
export const api = create({
  baseURL: SERVER_ADDRESS,
  allowAbsoluteUrls: false,
  // Expo's fetch cannot send a file from disk.
  adapter: "xhr",
  timeout: REQUEST_TIMEOUT,
  transitional: { clarifyTimeoutError: true },
});

const noteReply = ({ headers, config }) => {
  noteServerAnswers(true);
  if (headers[DEVICE_HEADER]) deviceVault.write(headers[DEVICE_HEADER]).catch(reportError);
  // A file may come from the HTTP cache, with the time of its first download.
  if (headers["x-server-time"] && !config.responseType) noteServerTime(headers["x-server-time"]);
};

api.interceptors.request.use((config) => {
  if (!isConnected()) throw ApiError.unanswered("offline");
  config.headers.set(authHeaders());
  return config;
});

api.interceptors.response.use(
  (response) => {
    noteReply(response);
    return response;
  },
  (failure) => {
    if (!failure.isAxiosError) throw failure;
    const error = ApiError.from(failure);
    if (error.code !== "cancelled") noteFailedRequest(failure.config, error);
    if (error.isOffline) noteServerAnswers(false);
    if (error.status > 0) {
      noteReply(failure.response);
      const { headers, url } = failure.config;
      if (token && headers.Authorization === authHeaders().Authorization) onRefusal(error, url);
    }
    throw error;
  },
);
