const buildRequestInit = (body) => {
    if (body === undefined || body instanceof FormData) return { body };
    return { body: JSON.stringify(body), headers: { "Content-Type": "application/json" } };
};

/** Returns a client for the API at `serverUrl`. Calls resolve to `data`; a refusal has a `status`. */
export const createHttpClient = (serverUrl, token) => {
    const bindMethod = (method) => async (path, body, extraHeaders) => {
        const init = buildRequestInit(body);
        const headers = { ...init.headers, ...extraHeaders, Authorization: `Bearer ${token}` };
        const response = await fetch(`${serverUrl}/api${path}`, { ...init, method, headers });
        const { data, message } = await response.json();
        if (response.ok) return data;
        const error = new Error(`${method} ${path} returned ${response.status}: ${message}`);
        throw Object.assign(error, { status: response.status });
    };
    return { get: bindMethod("GET"), post: bindMethod("POST"), put: bindMethod("PUT") };
};

export const buildUpload = (content) => {
    const body = new FormData();
    body.append("file", new Blob([content]));
    return body;
};
