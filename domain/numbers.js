const numberFormat = new Intl.NumberFormat("en-US");

export const formatNumber = (value) => numberFormat.format(value);

export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${formatNumber(count)} ${count === 1 ? singular : plural}`;
