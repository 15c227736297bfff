/**
 * The stores accept only a build number above every earlier one. This one follows the version's
 * order: 1.2.3 gives 1002003.
 */
export function getBuildNumber(version: string): number {
  if (!/^\d{1,3}\.\d{1,3}\.\d{1,3}$/.test(version)) {
    throw new Error(`Expected major.minor.patch with each part below 1000, got version=${version}`);
  }
  return version.split('.').reduce((total, part) => total * 1000 + Number(part), 0);
}
