import escapeHtml from 'escape-html';

import { FLAME_WARNING } from '@/content/flameWarning';
import { PHONE_NUMBERS } from '@/content/phoneNumbers';
import { type ChecklistItem, type ChecklistState, GUIDE_IDS } from '@/domain/prepare/checklist';
import { type Contact, type Plan, PLAN_FIELDS } from '@/domain/prepare/plan';
import { getItemStatus } from '@/domain/prepare/progress';
import { getRecordedQuantity } from '@/domain/prepare/stock';

import type { Translator } from '../translator';
import {
  describeDueDate,
  describeHousehold,
  formatCalendarDate,
  formatPlanValue,
} from './prepareText';
import { describeMissingParts, describeShortfall, describeStock } from './stockText';

interface PrintoutInput {
  items: readonly ChecklistItem[];
  state: ChecklistState & { plan: Plan; contacts: readonly Contact[] };
  translator: Translator;
}

type TableRow = readonly [label: string, value: string];

/** Left empty, for contacts that are added with a pen. */
const BLANK_ROWS: TableRow[] = [
  ['', ''],
  ['', ''],
];

const STYLE_SHEET = `
  @page { margin: 16mm; }
  body { font: 11pt/1.35 system-ui, sans-serif; color: #000; overflow-wrap: anywhere; }
  h1 { font-size: 20pt; margin: 0; }
  h2 { font-size: 13pt; margin: 16pt 0 4pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { height: 15pt; padding: 4pt 8pt 4pt 0; border-bottom: 0.5pt solid #888; }
  th { width: 32%; text-align: left; vertical-align: top; }
  td, small { white-space: pre-wrap; }
  ul { columns: 2; column-gap: 16pt; margin: 0; padding: 0; list-style: none; }
  li { padding: 2pt 0 2pt 14pt; text-indent: -14pt; }
  li ul { columns: auto; font-size: 9.5pt; }
  tr, li { break-inside: avoid; }
  small { display: block; text-indent: 0; }
`;

/** The only way that text enters the print-out, so all of it is escaped. */
function renderText(tagName: string, text: string): string {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function renderTable(rows: readonly TableRow[]): string {
  const rowsHtml = rows.map(
    ([label, value]) => `<tr>${renderText('th', label)}${renderText('td', value)}</tr>`,
  );
  return `<table>${rowsHtml.join('')}</table>`;
}

function renderItem(item: ChecklistItem, shortfall: string | null, input: PrintoutInput): string {
  const { state, translator } = input;
  const { t, language } = translator;
  const details = state.details[item.id];
  const isDone = getItemStatus(item, state) === 'done';
  const stock = describeStock(item, state, translator);
  const remarksHtml = [
    shortfall && shortfall !== stock && t('supplies.stock.missing', { amount: shortfall }),
    details?.date && describeDueDate({ ...details, date: details.date }, state.today, translator),
    details?.note,
    item.hasFlameWarning && FLAME_WARNING.short[language],
  ].map((remark) => (remark ? renderText('small', remark) : ''));
  const partShortfalls = new Map(
    describeMissingParts(item, state, translator).map(({ part, amount }) => [part, amount]),
  );
  // A household with enough food is not told to buy the rest of the example.
  const partsHtml = (item.parts ?? [])
    .filter(
      (part) => !part.pack || partShortfalls.has(part) || getRecordedQuantity(part.id, state) > 0,
    )
    .map((part) => renderItem(part, partShortfalls.get(part) ?? null, input));

  const title = [item.title[language], stock].filter(Boolean).join(': ');
  const titleHtml = renderText('span', `${isDone ? '☒' : '☐'}\u00a0${title}`);
  const listHtml = partsHtml.length > 0 ? `<ul>${partsHtml.join('')}</ul>` : '';
  return `<li>${titleHtml}${remarksHtml.join('')}${listHtml}</li>`;
}

/** The plan, the phone numbers and every checklist as one self-contained HTML document. */
export function buildPrintout(input: PrintoutInput): string {
  const { items, state, translator } = input;
  const { t, language } = translator;
  const planRows = PLAN_FIELDS.map((field): TableRow => [
    t(`prepare.plan.fields.${field}`),
    formatPlanValue(state.plan, field, language),
  ]);
  const contactRows = state.contacts.map(({ name, phoneNumber }): TableRow => [name, phoneNumber]);
  const checklistsHtml = GUIDE_IDS.map((guideId) => {
    const itemsHtml = items
      .filter((item) => item.guideId === guideId)
      .map((item) => renderItem(item, describeShortfall(item, state, translator), input));
    return `${renderText('h2', t(`prepare.guides.names.${guideId}`))}<ul>${itemsHtml.join('')}</ul>`;
  });

  return [
    `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">`,
    renderText('title', t('prepare.plan.title')),
    `<style>${STYLE_SHEET}</style></head><body>`,
    renderText('h1', t('prepare.plan.title')),
    renderText('p', describeHousehold(state.household, translator)),
    renderTable(planRows),
    renderText('h2', t('prepare.contacts.title')),
    renderTable([...contactRows, ...BLANK_ROWS]),
    renderText('h2', t('prepare.numbers')),
    renderTable(PHONE_NUMBERS.map(({ number, purpose }) => [number, purpose[language]])),
    ...checklistsHtml,
    renderText('p', t('prepare.plan.printed', { date: formatCalendarDate(state.today, language) })),
    '</body></html>',
  ].join('\n');
}
