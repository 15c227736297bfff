import type { LocalizedText } from '@/domain/prepare/localizedText';

import type { Advice } from './types';

interface FlameWarning extends Pick<Advice, 'points' | 'sources'> {
  title: LocalizedText;
  short: LocalizedText;
}

/** Shown beside all advice (`points`) and items (`short`) that involve heating, cooking or candles. */
export const FLAME_WARNING: FlameWarning = {
  title: { sv: 'Risk för brand och kolmonoxid', en: 'Risk of fire and carbon monoxide' },
  sources: ['mcf', 'krisinformation', 'poisonsCentre', 'municipalities'],
  points: [
    {
      sv: 'Kolmonoxid kan döda. Den varken syns eller luktar.',
      en: 'Carbon monoxide can kill. You cannot see or smell it.',
    },
    {
      sv: 'Använd aldrig grill eller bränsledrivet elverk inomhus.',
      en: 'Never use a grill or a fuel-powered generator indoors.',
    },
    { sv: 'Värm aldrig rummet med en gasspis.', en: 'Never heat a room with a gas cooker.' },
    {
      sv: 'Vädra regelbundet när du använder ljus, kamin eller stormkök.',
      en: 'Air the room regularly when you use candles, a heater or a camping stove.',
    },
    {
      sv: 'Håll lågor borta från allt brännbart. Släck innan du somnar.',
      en: 'Keep flames away from anything that burns. Put them out before you sleep.',
    },
    {
      sv: 'Huvudvärk eller illamående? Gå ut direkt. Ring 112 vid fara för liv eller hälsa.',
      en: 'Headache or nausea? Get outside at once. Call 112 if life or health is in danger.',
    },
  ],
  short: {
    sv: 'Risk för brand och kolmonoxid: vädra ofta och släck innan du somnar.',
    en: 'Risk of fire and carbon monoxide: air the room often and put out all flames before you sleep.',
  },
};
