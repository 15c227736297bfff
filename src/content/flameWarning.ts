import type { LocalizedText } from '@/domain/prepare/localizedText';

/** Shown beside all advice (`full`) and items (`short`) that involve heating, cooking or candles. */
export const FLAME_WARNING = {
  title: { sv: 'Risk för brand och kolmonoxid', en: 'Risk of fire and carbon monoxide' },
  full: {
    sv: 'Vädra regelbundet när du använder ljus, kamin eller stormkök. Håll lågor borta från allt brännbart och släck innan du somnar. Använd aldrig grill eller bränsledrivet elverk inomhus, och värm aldrig rummet med gasspis. Kolmonoxid varken syns eller luktar och kan döda. Får någon huvudvärk eller mår illa: gå ut i friska luften direkt. Ring 112 vid fara för liv eller hälsa.',
    en: 'Air the room regularly when you use candles, a heater or a camping stove. Keep flames clear of whatever can catch fire, and put them out before you fall asleep. Never use a grill or fuel-powered generator indoors, or a gas cooker for heat. Carbon monoxide cannot be seen or smelled, and it can kill. If anyone gets a headache or feels sick, go out into fresh air straight away. Call 112 if life or health is in danger.',
  },
  short: {
    sv: 'Risk för brand och kolmonoxid: vädra ofta och släck innan du somnar.',
    en: 'Risk of fire and carbon monoxide: air the room often and put out all flames before you sleep.',
  },
} satisfies Record<string, LocalizedText>;
