import type { PartDefinition } from '../types';

/**
 * `weeklyGrams` is Civilförsvarsförbundet's example for one person and one week. `kcalPer100Grams`
 * is one typical food of each line in Livsmedelsverkets livsmedelsdatabas, version 2025-06-09.
 * The pack sizes are ours.
 */
export const FOOD_STORE_LINES: readonly PartDefinition[] = [
  {
    id: 'food-meat-and-fish',
    title: { sv: 'Kött och fisk på burk', en: 'Tinned meat and fish' },
    pack: { unit: 'tins', grams: 400, weeklyGrams: 1150, kcalPer100Grams: 116 },
  },
  {
    id: 'food-vegetables',
    title: { sv: 'Grönsaker på burk', en: 'Tinned vegetables' },
    pack: { unit: 'tins', grams: 400, weeklyGrams: 1000, kcalPer100Grams: 80 },
  },
  {
    id: 'food-soup',
    title: { sv: 'Soppa på burk', en: 'Tinned soup' },
    pack: { unit: 'tins', grams: 400, weeklyGrams: 750, kcalPer100Grams: 85 },
  },
  {
    id: 'food-fruit',
    title: { sv: 'Frukt på burk', en: 'Tinned fruit' },
    pack: { unit: 'tins', grams: 400, weeklyGrams: 730, kcalPer100Grams: 81 },
  },
  {
    id: 'food-crispbread',
    title: { sv: 'Knäckebröd, kex eller skorpor', en: 'Crispbread, biscuits or rusks' },
    pack: { unit: 'packs', grams: 275, weeklyGrams: 550, kcalPer100Grams: 356 },
  },
  {
    id: 'food-rice-and-pasta',
    title: { sv: 'Ris eller pasta', en: 'Rice or pasta' },
    pack: { unit: 'packs', grams: 500, weeklyGrams: 500, kcalPer100Grams: 358 },
  },
  {
    id: 'food-oats',
    title: { sv: 'Havregryn, mjöl eller flingor', en: 'Oats, flour or cereal' },
    pack: { unit: 'packs', grams: 750, weeklyGrams: 350, kcalPer100Grams: 375 },
  },
  {
    id: 'food-oil',
    title: { sv: 'Matolja, 5 dl per flaska', en: 'Cooking oil, 5 dl a bottle' },
    pack: { unit: 'bottles', grams: 450, litres: 0.5, weeklyGrams: 325, kcalPer100Grams: 884 },
  },
  {
    id: 'food-cheese',
    title: {
      sv: 'Mjukost, messmör eller hårdost',
      en: 'Cheese spread, whey butter or hard cheese',
    },
    pack: { unit: 'packs', grams: 300, weeklyGrams: 285, kcalPer100Grams: 260 },
  },
  {
    id: 'food-nuts',
    title: { sv: 'Nötter, mandel eller frön', en: 'Nuts, almonds or seeds' },
    pack: { unit: 'packs', grams: 300, weeklyGrams: 265, kcalPer100Grams: 605 },
  },
  {
    id: 'food-jam',
    title: { sv: 'Sylt, marmelad eller mos', en: 'Jam, marmalade or purée' },
    pack: { unit: 'jars', grams: 400, weeklyGrams: 240, kcalPer100Grams: 171 },
  },
  {
    id: 'food-milk-powder',
    title: { sv: 'Torrmjölk', en: 'Milk powder' },
    pack: { unit: 'packs', grams: 400, weeklyGrams: 200, kcalPer100Grams: 365 },
  },
  {
    id: 'food-dried-fruit',
    title: { sv: 'Torkad frukt', en: 'Dried fruit' },
    pack: { unit: 'packs', grams: 250, weeklyGrams: 155, kcalPer100Grams: 285 },
  },
  {
    id: 'food-mash',
    title: { sv: 'Potatismospulver', en: 'Instant mash' },
    pack: { unit: 'packs', grams: 200, weeklyGrams: 100, kcalPer100Grams: 344 },
  },
  {
    id: 'food-eggs',
    title: { sv: 'Ägg, sexpack', en: 'Eggs, packs of six' },
    // Our extract of the database has no eggs, so they add no days.
    pack: { unit: 'packs', grams: 300, weeklyGrams: 50, kcalPer100Grams: 0 },
  },
];
