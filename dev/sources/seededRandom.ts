import { randomLcg } from 'd3-random';

export function createSeededRandom(seed: number) {
  const getFraction = randomLcg(seed);
  const getNumber = (min: number, max: number) => min + getFraction() * (max - min);
  return {
    getNumber,
    getInteger: (min: number, max: number) => Math.floor(getNumber(min, max + 1)),
    pickItem: <T>(items: readonly T[]) => items[Math.floor(getFraction() * items.length)] as T,
  };
}
