/** Returns the compressed size of everything that `page` has loaded. */
export const countDownloadedBytes = (page) =>
    page.evaluate(() =>
        performance
            .getEntries()
            .reduce((total, { encodedBodySize = 0 }) => total + encodedBodySize, 0),
    );
