import axios from "axios";

let responders = {};

/** Every request since the last mockApi call, as `{ route, body, params, headers, timeout }`. */
export const requests = [];

export class Refusal {
    constructor(status, message, errors) {
        Object.assign(this, { status, message, errors });
    }
}

/** A responder for a server that never responds. It rejects as axios does after `timeout`. */
export const rejectOnTimeout = ({ timeout }) =>
    new Promise((_resolve, reject) => {
        setTimeout(reject, timeout, new axios.AxiosError("timeout", axios.AxiosError.ECONNABORTED));
    });

/**
 * Sets the API's responses. Each key is a route such as "GET /campaigns". Each value is the
 * envelope's `data`, a Refusal, or a function from the request to either. Other routes answer 404.
 */
export const mockApi = (nextResponders) => {
    responders = nextResponders;
    requests.length = 0;
};

// The app's axios instance copies this default when it is created, so import this module first.
axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const { params, headers, timeout } = config;
    const request = { route, body, params, headers, timeout };
    requests.push(request);

    const responder =
        route in responders ? responders[route] : new Refusal(404, `No mock for ${route}`);
    const data = await (typeof responder === "function" ? responder(request) : responder);
    const response = { config, headers: { "content-type": "application/json" } };
    if (data instanceof Refusal) {
        throw new axios.AxiosError(data.message, null, config, null, {
            ...response,
            status: data.status,
            data,
        });
    }
    return { ...response, status: 200, data: { success: true, data, next_cursor: null } };
};
