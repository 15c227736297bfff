import type { AdviceSection } from '../types';

export const FIRE_AND_GAS_SECTIONS = {
  'gas-smell': {
    icon: 'warning',
    title: { sv: 'Agera om det luktar gas inomhus', en: 'Act on a smell of gas indoors' },
    keywords: {
      sv: 'gas, gasol, gaslukt, gasläcka, gasolläcka, stadsgas, gas luktar, gas läcker, gas inne, gas inomhus, gas pyser, gasol luktar, gasol läcker, gasol inne, gasol inomhus, gasol pyser, gas kök, gas lägenhet, gas hemma, gasspis, ruttna ägg',
      en: 'gas, LPG, propane, gas smell, gas leak, gas hissing, LPG smell, LPG leak, LPG hissing, propane smell, propane leak, propane hissing, gas indoors, gas inside, gas kitchen, gas flat, gas house, gas left on, rotten eggs',
    },
    sources: ['mcf', 'rescueServices', 'krisinformation', 'foreignAdvice'],
    page: 'gas',
    isOrdered: true,
    hasEmergencyCall: true,
    points: [
      {
        sv: 'Luktar det gas inomhus? Släck alla lågor. Tänd ingenting och rör inga strömbrytare.',
        en: 'Smell gas indoors? Put out every flame. Light nothing and touch no switches.',
      },
      {
        sv: 'Stäng av gasen och vädra genast. Stäng både apparaterna och ventilen på gasolflaskan. Gasol samlas längs golvet och kan kväva dig i ett litet utrymme.',
        en: 'Shut off the gas and air the room at once. Turn off both the appliances and the valve on the cylinder. Bottled gas (LPG) gathers along the floor and can suffocate you in a small space.',
      },
      {
        sv: 'Gå ut i friska luften. Ring först när du är ute, till 112 vid fara för liv eller hälsa.',
        en: 'Get out into fresh air. Phone only from outside, and call 112 if life or health is in danger.',
      },
      {
        sv: 'Använd inte utrustningen igen förrän läckan är lagad.',
        en: 'Do not use the equipment again until the leak is repaired.',
      },
    ],
  },
  'fire-and-carbon-monoxide': {
    icon: 'flame',
    title: { sv: 'Undvik brand och kolmonoxid', en: 'Prevent fire and carbon monoxide' },
    keywords: {
      sv: 'kolmonoxid, koloxid, kolos, os, kolmonoxidförgiftning, avgaser, stearinljus, värmeljus, levande ljus, elverk, aggregat, generator, grilla inne, grilla inomhus, elda inne, huvudvärk, yr kamin, illamående, yr, yrsel, mår illa kamin',
      en: 'carbon monoxide, monoxide, CO, fumes, candles, generator, grill indoors, grill inside, barbecue indoors, bbq inside, headache, dizzy heater, nausea, dizzy, sick heater, sick stove',
    },
    sources: [
      'mcf',
      'krisinformation',
      'poisonsCentre',
      'foodAgency',
      'municipalities',
      'civilDefenceAssociation',
    ],
    page: 'warmth',
    hasEmergencyCall: true,
    points: [
      {
        sv: 'Gå genast ut i friska luften om du misstänker kolmonoxid eller annan giftig gas inomhus. Ring 112 vid fara för liv eller hälsa.',
        en: 'Go out into fresh air immediately if you suspect carbon monoxide or another poisonous gas indoors. Call 112 if life or health is in danger.',
      },
      {
        sv: 'Var vaksam på huvudvärk och illamående, och senare förvirring, kräkningar och medvetslöshet. Kolmonoxid är dödlig och varken syns, luktar eller smakar. Den kommer ofta från grillar, gasolkaminer och felaktig vedeldning.',
        en: 'Watch for headache and nausea, followed by confusion, vomiting and loss of consciousness. Carbon monoxide is deadly, and you cannot see, smell or taste it. It often comes from grills, LPG heaters and wood that is burned wrongly.',
      },
      {
        sv: 'Vädra regelbundet när du använder ljus eller kamin, för lågor förbrukar syre. Släck dem innan du somnar.',
        en: 'Air the room regularly when you use candles or a heater, because flames use up oxygen. Put them out before you go to sleep.',
      },
      {
        sv: 'Eldriven ventilation står stilla under ett strömavbrott.',
        en: 'Ventilation that runs on electricity stops in a power cut.',
      },
      {
        sv: 'Ställ ljus långt från gardiner och annat brännbart, och värmeljus glest i brandsäkra hållare.',
        en: 'Stand candles far from curtains and other flammable things. Tea lights need fireproof holders and room between them.',
      },
      {
        sv: 'Testa brandvarnaren, ha en brandsläckare och var försiktig med bränsle.',
        en: 'Test the smoke alarm, keep an extinguisher and take care with fuel.',
      },
      {
        sv: 'Elda bara med torr, obehandlad ved. Spjället ska vara öppet, skorstenen fungera och ventilationen vara god.',
        en: 'Burn nothing but dry, untreated wood. The damper must be open, the chimney sound and the room well ventilated.',
      },
      {
        sv: 'Använd aldrig grill eller bränsledrivet elverk inomhus. Koppla aldrig elverket till ett vägguttag, och värm aldrig rummet med en gasspis.',
        en: 'Never use a grill or a fuel-powered generator inside. Never plug the generator into a wall socket, and never use a gas cooker as a heater.',
      },
    ],
  },
  'fire-equipment': {
    icon: 'shield-checkmark',
    title: {
      sv: 'Ha brandvarnare, släckare och brandfilt',
      en: 'Have smoke alarms, an extinguisher and a fire blanket',
    },
    keywords: {
      sv: 'brandvarnare, rökdetektor, brandsläckare, pulversläckare, brandfilt, brandskydd',
      en: 'smoke alarm, smoke detector, extinguisher, fire extinguisher, fire blanket, fire safety',
    },
    sources: ['mcf', 'housingBoard', 'rescueServices'],
    page: 'smokeAlarms',
    points: [
      {
        sv: 'Ha minst en brandvarnare på varje våning, högst upp i taket. Sätt dem i eller intill sovrum, nära köket och ovanför trappor.',
        en: 'Have at least one smoke alarm on each floor, at the highest point of the ceiling. Fit them in or beside bedrooms, near the kitchen and above stairs.',
      },
      {
        sv: 'Tryck på testknappen en gång i månaden, och när du har varit bortrest länge eller bytt batteri.',
        en: 'Press the test button once a month, and after a long time away or a change of battery.',
      },
      {
        sv: 'Ha en pulversläckare på 6 kg väl synlig, helst vid ytterdörren. Pulver går att använda även på elektrisk utrustning.',
        en: 'Keep a 6 kg powder extinguisher in plain view, ideally by the front door. Powder can be used on electrical equipment too.',
      },
      {
        sv: 'Ha en brandfilt på 120 × 180 cm, för små bränder i kläder, kastruller eller en del av en möbel.',
        en: 'Keep a fire blanket of 120 × 180 cm, for small fires in clothes, pans or part of a piece of furniture.',
      },
    ],
  },
  'storing-fuel': {
    icon: 'cube',
    title: { sv: 'Förvara gasol och bränsle säkert', en: 'Store gas and fuel safely' },
    keywords: {
      sv: 'bränsle, bensin, diesel, fotogen, rödsprit, tändvätska, brandfarlig, förvara gasol, lagra gasol, mycket gasol, gasol balkong, gasolflaska, gasoltub, reservdunk',
      en: 'fuel, petrol, gasoline, diesel, paraffin, kerosene, flammable, store gas, store LPG, store propane, gas cylinder, gas bottle, gas canister, jerry can',
    },
    sources: ['krisinformation', 'rescueServices'],
    page: 'fuel',
    points: [
      {
        sv: 'Ha så lite bränsle hemma som möjligt, i originalförpackning och utom räckhåll för barn. En gasolflaska i bruk och en i reserv brukar räcka.',
        en: 'Keep as little fuel at home as you can, in its original container and out of children’s reach. One gas cylinder in use and one spare is usually enough.',
      },
      {
        sv: 'I en lägenhet eller på en inglasad balkong får en behållare rymma högst 5 liter gasol eller 10 liter brandfarlig vätska. På en öppen balkong är gränserna 30 liter gasol och 25 liter vätska.',
        en: 'In a flat or on a glazed balcony, a container may hold at most 5 litres of LPG or 10 litres of flammable liquid. On an open balcony the limits are 30 litres of LPG and 25 litres of liquid.',
      },
      {
        sv: 'Förvara varken gasol, bränsle eller sprejburkar i flerbostadshusets vinds- eller källarförråd. I ett gemensamt garage får du bara ha bränslet i tanken och en reservdunk i bilen.',
        en: 'Keep no LPG, fuel or spray cans in the attic or cellar store of a block of flats. In a shared garage you may have only what is in the tank and a spare can in the car.',
      },
      {
        sv: 'I ett småhus: ha vätska i behållare på högst 10 liter inomhus, och upp till 100 liter i garaget eller ett fristående förråd. Ha inget på vinden. Gasol ska stå väl ventilerat och inte i källaren.',
        en: 'In a house, keep liquid in containers of at most 10 litres indoors, and up to 100 litres in the garage or a detached store. Keep nothing in the attic. LPG needs good ventilation and must not be in the cellar.',
      },
      {
        sv: 'För mer än 60 liter gasol eller 100 liter brandfarlig vätska behöver du tillstånd.',
        en: 'You need a permit for more than 60 litres of LPG or 100 litres of flammable liquid.',
      },
    ],
  },
} satisfies Record<string, AdviceSection>;
