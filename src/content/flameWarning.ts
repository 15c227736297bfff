import type { LocalizedText } from '@/domain/prepare/localizedText';

/** Shown beside all advice (`full`) and items (`short`) that involve heating, cooking or candles. */
export const FLAME_WARNING = {
  title: { sv: 'Risk för brand och kolmonoxid', en: 'Risk of fire and carbon monoxide' },
  full: {
    sv: 'Vädra ofta när något brinner, håll lågor borta från allt brännbart och släck innan du somnar. Grilla bara utomhus. Kolmonoxid varken syns eller luktar och kan döda. Får någon huvudvärk eller mår illa: gå ut i friska luften direkt. Ring 112 vid fara för liv eller hälsa.',
    en: 'Let in air often while anything burns, keep flames clear of whatever can catch fire, and put them out before you fall asleep. Grills belong outdoors. Carbon monoxide cannot be seen or smelled, and it can kill. If anyone gets a headache or feels sick, go out into fresh air straight away. Call 112 if life or health is in danger.',
  },
  short: {
    sv: 'Risk för brand och kolmonoxid: vädra ofta och släck innan du somnar.',
    en: 'Risk of fire and carbon monoxide: let in air often and put it out before sleeping.',
  },
} satisfies Record<string, LocalizedText>;
