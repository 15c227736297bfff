import type { AdviceSection } from '../types';

export const POWER_CUT_SECTIONS = {
  'power-cut-first-steps': {
    icon: 'flash-off',
    title: { sv: 'Börja här när strömmen går', en: 'Start here when the power goes' },
    keywords: {
      sv: 'ström strömavbrott elavbrott el säkring propp',
      en: 'power cut outage blackout electricity fuse',
    },
    sources: ['krisinformation', 'mcf', 'utilities', 'municipalities', 'electricalSafetyBoard'],
    page: 'powerCut',
    hasFlameWarning: true,
    points: [
      {
        sv: 'Se om grannarna har ström. Kontrollera säkringar och jordfelsbrytare, men inte om vatten har trängt in, för det kan vara strömförande.',
        en: 'See if the neighbours have power. Check your fuses and residual-current device, unless water has got in, since it may be live.',
      },
      {
        sv: 'Tappa upp vatten medan det går, för pumparna kan stanna. Har du egen brunn försvinner vattnet direkt.',
        en: 'Run water into containers while you can, as the pumps may stop. With a private well, the water stops at once.',
      },
      {
        sv: 'Stäng av spis och ugn, så att de inte orsakar brand när strömmen kommer tillbaka.',
        en: 'Turn off the hob and oven, so that they cannot cause a fire when the power comes back.',
        isSecondary: true,
      },
      {
        sv: 'Stäng kranarna och stäng av diskmaskin, tvättmaskin och annat som kan vänta, så att elnätet inte överbelastas efteråt. Dra ur känslig elektronik och låt en lampa stå på.',
        en: 'Close the taps and switch off the dishwasher, washing machine and anything else that can wait, to spare the grid afterwards. Unplug delicate electronics, and keep one light switched on.',
      },
      {
        sv: 'Fråga elbolaget hur länge avbrottet väntas pågå. Vid stora avbrott: lyssna på P4, till exempel i bilradion, eller ring 113\u00a013.',
        en: 'Ask your power company how long the cut is likely to be. If it is widespread, listen to P4, on a car radio if need be, or call 113\u00a013.',
      },
    ],
  },
  'power-cut-effects': {
    icon: 'battery-charging',
    title: {
      sv: 'Räkna med att mer än ljuset försvinner',
      en: 'Expect to lose more than the lights',
    },
    keywords: {
      sv: 'strömavbrott mobilnät internet ladda',
      en: 'power cut outage mobile network internet charge',
    },
    sources: ['krisinformation', 'mcf', 'energyAgency'],
    page: 'powerCut',
    points: [
      {
        sv: 'Var beredd på att ett stort avbrott också slår ut vatten, telefoni, internet, uttagsautomater och kortbetalning.',
        en: 'Be ready for a major cut to take out water, phones, internet, cash machines and card payments as well.',
      },
      {
        sv: 'Räkna med att det blir kallt. Nästan alla värmesystem behöver el, både i villor och flerbostadshus.',
        en: 'Count on it getting cold. Almost every heating system needs electricity, in flats as well as houses.',
      },
      {
        sv: 'Ladda mobiler och powerbanks när oväder väntas. Mobilnäten kan slockna trots att de har reservkraft.',
        en: 'Top up phones and power banks when bad weather is forecast. Mobile networks can fail despite their backup power.',
      },
    ],
  },
  'keeping-warm': {
    icon: 'bed',
    title: { sv: 'Håll värmen', en: 'Keep warm' },
    keywords: {
      sv: 'värme kyla kallt frysa kamin element',
      en: 'warmth heating cold heater radiator',
    },
    sources: ['mcf', 'krisinformation'],
    page: 'warmth',
    hasFlameWarning: true,
    points: [
      {
        sv: 'Samlas i ett rum. Häng filtar för fönstren och lägg mattor på golvet. Kyla gör det svårare att både tänka och röra sig.',
        en: 'Move everyone into one room. Hang blankets at the windows and lay rugs down. Being cold makes it harder to think and to move.',
      },
      {
        sv: 'Täta springor vid dörrar och fönster, men se till att ni lätt kommer ut. Använder du ljus eller kamin måste du vädra regelbundet.',
        en: 'Stop draughts at doors and windows without blocking your exit. If you use candles or a heater, air the room regularly.',
      },
      {
        sv: 'Klä dig i flera lager med ull innerst, och ta på mössa, vantar och sockor.',
        en: 'Wear several layers, the innermost of wool, and put on a hat, mittens and socks.',
      },
      {
        sv: 'Bygg en koja, till exempel av ett bord och filtar, och sov där i sovsäck.',
        en: 'Build a den, from a table and blankets for instance, and spend the night there in sleeping bags.',
      },
      {
        sv: 'Använd en fungerande öppen spis, kakelugn eller ved-, fotogen- eller gasolkamin om du har en. Följ anvisningarna om placering, avstånd och ventilation.',
        en: 'If you have a fireplace, tiled stove or wood stove in working order, or a paraffin or LPG heater, use it. Follow its instructions on position, safe distance and ventilation.',
      },
      {
        sv: 'Håll utkik efter uppvärmda lokaler, som kommunen kan öppna när många saknar värme.',
        en: 'Look out for heated premises, which the municipality may open when many homes are cold.',
      },
      {
        sv: 'Vid −20\u00a0°C ute kan ett hus kylas ner till +5\u00a0°C på mellan ett halvt och två dygn, beroende på hur gammalt det är.',
        en: 'When it is −20\u00a0°C outdoors, a house may cool to +5\u00a0°C within half a day to two days, according to how old it is.',
        isSecondary: true,
      },
    ],
  },
  'frozen-pipes': {
    icon: 'construct',
    title: { sv: 'Ta hand om frusna rör', en: 'Deal with frozen pipes' },
    keywords: { sv: 'vattenledning läcka rörmokare', en: 'plumbing leak burst' },
    sources: ['mcf'],
    page: 'warmth',
    points: [
      {
        sv: 'Stäng av vattnet om rören har frusit, eftersom de kan börja läcka. Kontakta en rörmokare och ditt försäkringsbolag.',
        en: 'Turn the water off if pipes have frozen, as they may start to leak. Contact a plumber and your insurance company.',
      },
      { sv: 'Tina aldrig rör med öppen låga.', en: 'Never use a naked flame to thaw a pipe.' },
    ],
  },
  'fire-and-carbon-monoxide': {
    icon: 'flame',
    title: { sv: 'Undvik brand och kolmonoxid', en: 'Prevent fire and carbon monoxide' },
    keywords: {
      sv: 'koloxid os förgiftning ljus elverk aggregat brandvarnare',
      en: 'poisoning candles generator smoke alarm CO',
    },
    sources: ['mcf', 'krisinformation', 'poisonsCentre', 'foodAgency', 'municipalities'],
    page: 'warmth',
    points: [
      {
        sv: 'Vädra regelbundet när du använder ljus eller kamin, för lågor förbrukar syre. Släck dem innan du somnar.',
        en: 'Air the room regularly when you use candles or a heater, because flames use up oxygen. Put them out before you go to sleep.',
      },
      {
        sv: 'Eldriven ventilation står stilla under avbrottet.',
        en: 'Ventilation that runs on electricity does not work during the cut.',
        isSecondary: true,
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
      {
        sv: 'Var vaksam på huvudvärk och illamående, och senare förvirring, kräkningar och medvetslöshet. Kolmonoxid är dödlig och varken syns, luktar eller smakar. Den kommer ofta från grillar, gasolkaminer och felaktig vedeldning.',
        en: 'Watch for headache and nausea, followed by confusion, vomiting and loss of consciousness. Carbon monoxide is deadly, and you cannot see, smell or taste it. It often comes from grills, LPG heaters and wood that is burned wrongly.',
      },
      {
        sv: 'Gå genast ut i friska luften om du misstänker giftig gas. Ring 112 vid fara för liv eller hälsa.',
        en: 'Go out into fresh air immediately if you think there is poisonous gas. Call 112 if life or health is in danger.',
      },
    ],
  },
  cooking: {
    icon: 'restaurant',
    title: { sv: 'Laga mat utan el', en: 'Cook without electricity' },
    keywords: {
      sv: 'matlagning stormkök campingkök grill',
      en: 'cooking camping stove grill food',
    },
    sources: ['mcf', 'foodAgency'],
    page: 'food',
    hasFlameWarning: true,
    points: [
      {
        sv: 'Ställ helst stormköket utomhus. Det ska stå plant på ett brandsäkert underlag med god ventilation, långt från skåp och köksfläkt. Ha något att släcka med intill.',
        en: 'Set the camping stove up outdoors when possible. Stand it on something flat and fireproof, with plenty of air and well clear of cupboards and the cooker hood. Have something ready to put out a fire.',
      },
      {
        sv: 'Välj couscous eller snabbpasta. Koka i krossade tomater eller färdig soppa, så sparar du vatten.',
        en: 'Go for couscous or quick pasta. To save water, cook it in ready-made soup or crushed tomatoes.',
      },
      {
        sv: 'Lita inte på att tillagning räddar mat som har förvarats fel. Du kan bli sjuk ändå.',
        en: 'Cooking does not make badly stored food safe. It can still make you ill.',
      },
    ],
  },
  'fridge-and-freezer': {
    icon: 'cube',
    title: { sv: 'Rädda maten i kyl och frys', en: 'Save the food in the fridge and freezer' },
    keywords: { sv: 'kylskåp kylvaror tinad', en: 'refrigerator chilled thawed' },
    sources: ['foodAgency', 'mcf'],
    page: 'food',
    points: [
      {
        sv: 'Ät det som står i kylen först, medan det fortfarande är kallt.',
        en: 'Eat what is in the fridge first, while it is still cold.',
      },
      {
        sv: 'Håll frysen stängd. Hur länge kylan räcker varierar, så känn på maten: frysvaror som fortfarande är kylskåpskalla går att äta.',
        en: 'Leave the freezer shut. How long it stays cold varies, so go by the food itself: whatever is still as cold as a fridge is fine to eat.',
      },
      {
        sv: 'Ställ ut kylvaror under den kalla årstiden, skyddade från djur. I en kylväska fryser de inte.',
        en: 'In cold weather, move chilled food outdoors, out of reach of animals. Inside a cool bag it will not freeze.',
      },
      {
        sv: 'Låt frukt, grönsaker, ägg, helkonserver och oöppnade torrvaror stå framme. De klarar rumstemperatur.',
        en: 'Eggs, fruit, vegetables, fully preserved tins and unopened dry goods need no fridge.',
      },
      {
        sv: 'Anteckna när avbrottet började och håll kylen stängd. Ha 4\u00a0°C i den till vardags, och en termometer som fungerar utan el.',
        en: 'Write down when the power went and leave the fridge closed. Normally run it at 4\u00a0°C, with a thermometer that works without electricity.',
        isSecondary: true,
      },
      {
        sv: 'Det mesta i kylen brukar klara 4–7 timmar. Har du nedsatt immunförsvar ska du inte lita på att titta, lukta och smaka.',
        en: 'Most of what is in the fridge tends to last 4–7 hours. If your immune system is weakened, do not rely on looking, smelling and tasting.',
        isSecondary: true,
      },
      {
        sv: 'Släng fisk, skaldjur, kött och matrester om det har gått över 10 timmar och kylen är rumsvarm.',
        en: 'Throw out meat, fish, shellfish and leftovers if over 10 hours have passed and the fridge is as warm as the room.',
        isSecondary: true,
      },
    ],
  },
  'power-returns': {
    icon: 'bulb',
    title: {
      sv: 'Starta försiktigt när strömmen är tillbaka',
      en: 'Restart gently when the power is back',
    },
    keywords: { sv: 'efter strömavbrott', en: 'after power cut returns' },
    sources: ['utilities', 'municipalities'],
    page: 'powerCut',
    points: [
      {
        sv: 'Slå på en sak i taget, även elementen. Vänta några timmar med tvätt och disk.',
        en: 'Turn on one thing at a time, radiators included. Wait a few hours before running the washing machine or dishwasher.',
      },
      {
        sv: 'Gå runt och se att ingen apparat står på och att ingen kran är öppen.',
        en: 'Walk round and make sure that no appliance is running and no tap is open.',
      },
    ],
  },
} satisfies Record<string, AdviceSection>;
