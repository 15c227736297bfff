// Invented VMA texts in the shape that issuers use.
export const INDOORS_INSTRUCTION =
  'Räddningsledaren uppmanar alla i området att gå inomhus och stänga dörrar, fönster och ventilation.';

/** Two sentences, together as long as the longest instruction on record. */
export const LONG_INSTRUCTIONS = [
  'På grund av underkylt regn och en röd varning från SMHI med mycket svår halka på de större vägarna kring Uppsala, Knivsta och Östhammar uppmanas trafikanter att ställa in alla resor som kan vänta.',
  'Resenärer som redan är på väg uppmanas att följa lokala prognoser och trafikläget för både buss och tåg i hela Uppsala län.',
];

export function createVmaText(instruction, situation = 'En lagerbyggnad brinner med tät rök.') {
  return [
    'Viktigt meddelande till allmänheten i Boländerna i Uppsala kommun, Uppsala län.',
    `${situation} `,
    instruction,
    'För mer information lyssna på Sveriges Radio P4 Uppland.',
  ].join('\r\n\r\n');
}
