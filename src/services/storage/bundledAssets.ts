import { Asset } from 'expo-asset';

/** The data files are optional, so they are looked up and not imported. */
export function findBundledAsset(name: string): Asset | null {
  const context = require.context('../../../assets/data', false, /\.(topojson|bin)$/);
  const key = `./${name}`;
  const bundledKeys = context.keys();
  return bundledKeys.includes(key) ? Asset.fromModule(context(key)) : null;
}
