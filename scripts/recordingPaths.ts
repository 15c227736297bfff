/** Recorded responses and open data, kept beside the repository because they are not ours. */
export const REFERENCE_DIRECTORY = '../shared';

/** Separate from assets/data, so that testing never replaces a release's fresh snapshot. */
export const RECORDED_DATA_DIRECTORY = 'dist/recorded-data';
