export const sendData = (res, data = null) => res.json({ success: true, data });

export const sendCreated = (res, data) => sendData(res.status(201), data);

export const sendPage = (res, { rows, nextCursor }) =>
    res.json({ success: true, data: rows, next_cursor: nextCursor });
