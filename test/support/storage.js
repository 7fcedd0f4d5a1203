export const readDeviceStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
