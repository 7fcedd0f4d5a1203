export const MEGABYTE = 1_024 * 1_024;

export const describeOversizedFile = (maxBytes) =>
    `That file is larger than the limit of ${maxBytes / MEGABYTE} MB.`;
