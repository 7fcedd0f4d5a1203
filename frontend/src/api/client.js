import axios from "axios";

// The web app is served by the API's server, so its default is a relative URL.
export const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? "";
export const API_URL = `${SERVER_URL}/api`;

const REQUEST_TIMEOUT_MS = 20_000;
export const FILE_TRANSFER_TIMEOUT_MS = 180_000;

const describeFailure = ({ code, response }) => {
    if (response) return "The server had a problem. Please try again.";
    return code === axios.AxiosError.ECONNABORTED
        ? "The server took too long to answer. Please try again."
        : "We couldn't reach the server. Check your connection and try again.";
};

// A download asks for bytes, so its JSON refusal arrives as bytes too.
const readRefusal = (response) => {
    if (!response?.headers["content-type"]?.includes("json")) return {};
    const isBinary = response.config.responseType === "arraybuffer";
    return isBinary ? JSON.parse(new TextDecoder().decode(response.data)) : response.data;
};

/** `message` is fit to show. `status` is undefined if no response arrived. */
class ApiError extends Error {
    constructor(axiosError) {
        const { message = describeFailure(axiosError), errors } = readRefusal(axiosError.response);
        super(message);
        this.status = axiosError.response?.status;
        this.errors = errors;
    }
}

let credentials = null;

/** Sets `{ token, onExpired }` for later requests, or null when signed out. */
export const setCredentials = (nextCredentials) => {
    credentials = nextCredentials;
};

export const getAuthHeaders = () =>
    credentials ? { Authorization: `Bearer ${credentials.token}` } : {};

const http = axios.create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

// Synchronous, so that a request carries the token that was current when it was made.
http.interceptors.request.use(
    (config) => ({ ...config, headers: config.headers.concat(getAuthHeaders()) }),
    null,
    { synchronous: true },
);

http.interceptors.response.use(null, (error) => {
    // A late 401 for an earlier session's token must not end the current session.
    const isCurrentToken = error.config?.headers.Authorization === getAuthHeaders().Authorization;
    if (error.response?.status === 401 && isCurrentToken) credentials?.onExpired();
    throw new ApiError(error);
});

const unwrapData = (response) => response.data.data;

/** Calls resolve to the envelope's `data` and reject with an ApiError. */
export const api = {
    get: (path, config) => http.get(path, config).then(unwrapData),
    post: (path, body, config) => http.post(path, body, config).then(unwrapData),
    put: (path, body) => http.put(path, body).then(unwrapData),
    delete: (path) => http.delete(path).then(unwrapData),
    /** Resolves to `{ data, next_cursor }`. */
    getPage: (path, config) => http.get(path, config).then((response) => response.data),
    getFile: async (path, params) => {
        const config = { params, responseType: "arraybuffer", timeout: FILE_TRANSFER_TIMEOUT_MS };
        const { data, headers } = await http.get(path, config);
        return { bytes: new Uint8Array(data), mimeType: headers["content-type"].split(";")[0] };
    },
};
