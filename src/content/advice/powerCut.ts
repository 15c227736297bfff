import type { AdviceSection } from '../types';

export const POWER_CUT_SECTIONS = {
  'power-cut-first-steps': {
    icon: 'flash-off',
    title: { sv: 'Börja här när strömmen går', en: 'Start here when the power goes' },
    keywords: {
      sv: 'strömavbrott, elavbrott, säkring, propp, jordfelsbrytare, elbolag',
      en: 'power cut, outage, blackout, fuse, breaker, power company',
    },
    sources: [
      'krisinformation',
      'mcf',
      'utilities',
      'municipalities',
      'electricalSafetyBoard',
      'foreignAdvice',
    ],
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
      sv: 'mobilnät, internet, bredband, wifi, nätet nere, teleavbrott',
      en: 'mobile network, internet, broadband, wifi, network down',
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
      sv: 'värme, hålla värmen, hålla varm, ingen värme, uppvärmning, fjärrvärme, värmepump, kyla, kallt, iskallt, fryser, kamin, element, sovsäck',
      en: 'warm, warmth, heating, no heating, cold, freezing, heater, radiator, fireplace, wood stove, sleeping bag',
    },
    sources: ['mcf', 'krisinformation', 'newsReports'],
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
      },
    ],
  },
  'flat-without-power': {
    icon: 'business',
    title: { sv: 'Klara ett avbrott i lägenhet', en: 'Get through a cut in a flat' },
    keywords: {
      sv: 'strömavbrott lägenhet, elavbrott lägenhet, flerbostadshus',
      en: 'power cut flat, power cut apartment, outage apartment',
    },
    sources: ['krisinformation', 'municipalities', 'civilDefenceAssociation', 'landlords'],
    page: 'warmth',
    hasFlameWarning: true,
    points: [
      {
        sv: 'Räkna med att fjärrvärmen försvinner, eftersom pumparna stannar. Välj ett rum med få fönster, helst mot söder, och håll värmen där.',
        en: 'Expect district heating to stop, since its pumps do. Pick a room with few windows, facing south if you can, and keep warm there.',
      },
      {
        sv: 'Samarbeta med grannarna: välj rummet som ligger intill, över eller under deras varma rum.',
        en: 'Work with the neighbours: choose the room next to, over or under their warm one.',
      },
      {
        sv: 'Tappa upp vatten direkt. I högt belägna områden kan kranen sina inom ungefär en timme.',
        en: 'Draw water at once. On high ground, the taps can run dry in about an hour.',
      },
      {
        sv: 'Var beredd på att hiss, fläktar, källarbelysning och automatiska dörrar stannar. Hur låsen fungerar skiljer sig mellan hus.',
        en: 'Be ready for lifts, fans, cellar lights and automatic doors to stop. How the locks behave differs between buildings.',
      },
      {
        sv: 'Har du bränsle i lägenheten får en behållare rymma högst 5 liter gasol eller 10 liter brandfarlig vätska.',
        en: 'If you keep fuel in the flat, a container may hold at most 5 litres of LPG or 10 litres of flammable liquid.',
      },
    ],
  },
  'house-without-power': {
    icon: 'home',
    title: { sv: 'Klara ett avbrott i villa', en: 'Get through a cut in a house' },
    keywords: {
      sv: 'strömavbrott villa, elavbrott villa, huvudkran, avloppspump',
      en: 'power cut house, outage house, main valve, stopcock, sewage pump',
    },
    sources: ['energyAgency', 'municipalities'],
    page: 'warmth',
    hasFlameWarning: true,
    points: [
      {
        sv: 'När huset kyls ner: låt kranarna droppa så länge det finns tryck, och spara vattnet. Öppna skåpet under diskbänken, så når varmare luft rören.',
        en: 'As the house cools, leave the taps dripping while there is pressure, and keep the water. Open the cupboard under the sink to let warmer air at the pipes.',
      },
      {
        sv: 'Om rören riskerar att frysa: stäng huvudkranen, som oftast sitter vid vattenmätaren. Töm ledningarna genom alla kranar och stäng dem sedan.',
        en: 'If the pipes risk freezing, shut the main valve, which is usually by the water meter. Drain them through every tap, then close the taps.',
      },
      {
        sv: 'Eldar du i vedkamin: använd torr ved, högst 3 kg i timmen, och låt kaminen svalna lika länge som den har brunnit.',
        en: 'If you use a wood stove, burn no more than 3 kg of dry wood an hour, and let it cool for as long as it has burned.',
      },
      {
        sv: 'Har huset egen avloppspump: spola ner så lite som möjligt. Pumpen står still även om kranen fungerar.',
        en: 'If the house has its own sewage pump, send as little as you can down the drain. The pump is off even if the taps run.',
      },
    ],
  },
  'frozen-pipes': {
    icon: 'construct',
    title: { sv: 'Ta hand om frusna rör', en: 'Deal with frozen pipes' },
    keywords: {
      sv: 'rör frusit, frusna rör, rör fryser, rör sprucket, vattnet frusit, vattenledning, vattenläcka, rörmokare',
      en: 'pipes, frozen pipes, pipes freezing, burst pipe, water leak, plumbing, plumber',
    },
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
  cooking: {
    icon: 'restaurant',
    title: { sv: 'Laga mat utan el', en: 'Cook without electricity' },
    keywords: {
      sv: 'laga mat, värma mat, koka mat, matlagning, stormkök, campingkök, spritkök, gasolkök, Trangia, grill',
      en: 'cook, cook food, heat food, camping stove, Trangia, grill, barbecue',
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
    keywords: {
      sv: 'kylskåp, kyl, kylen, frys, frysen, kylvaror, frysvaror, tinat, mat kylen, mat frysen, maten dålig, mjölk, kött, mat håller, mat förstörd, slänga mat, mat strömavbrott',
      en: 'fridge, freezer, refrigerator, thawed, defrosted, frozen food, food spoiled, food fridge, food freezer, milk, meat, leftovers, food bad, food power cut, food outage',
    },
    sources: ['foodAgency', 'mcf', 'newsReports'],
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
      },
      {
        sv: 'Det mesta i kylen brukar klara 4–7 timmar. Har du nedsatt immunförsvar ska du inte lita på att titta, lukta och smaka.',
        en: 'Most of what is in the fridge tends to last 4–7 hours. If your immune system is weakened, do not rely on looking, smelling and tasting.',
      },
      {
        sv: 'Släng fisk, skaldjur, kött och matrester om det har gått över 10 timmar och kylen är rumsvarm.',
        en: 'Throw out meat, fish, shellfish and leftovers if over 10 hours have passed and the fridge is as warm as the room.',
      },
    ],
  },
  'power-returns': {
    icon: 'bulb',
    title: {
      sv: 'Starta försiktigt när strömmen är tillbaka',
      en: 'Restart gently when the power is back',
    },
    keywords: {
      sv: 'efter strömavbrott, strömmen tillbaka, elen tillbaka',
      en: 'after power cut, power back, power returns, electricity back',
    },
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
  'saving-battery': {
    icon: 'battery-half',
    title: { sv: 'Spara på mobilens batteri', en: 'Save your phone’s battery' },
    keywords: {
      sv: 'spara batteri, batteri, ladda mobil, ladda, mobil dör, mobil dö, urladdad, powerbank, strömsparläge, flygplansläge, spara ström mobil',
      en: 'save battery, battery, charge, charge phone, phone dying, phone dead, power bank, power saving, flight mode, airplane mode, phone die',
    },
    sources: ['mcf', 'foreignAdvice'],
    page: 'communication',
    points: [
      {
        sv: 'Sänk skärmens ljusstyrka och slå på strömsparläget.',
        en: 'Dim the screen and turn on power saving.',
      },
      {
        sv: 'Stäng av wifi när du inte använder det.',
        en: 'Switch off Wi-Fi when you are not using it.',
      },
      {
        sv: 'I flygplansläge kan du missa varningar, eftersom samtal och sms inte kommer fram.',
        en: 'In flight mode you can miss warnings, since calls and texts do not get through.',
      },
      {
        sv: 'Ha en laddad powerbank och en billaddare. Har kommunen öppnat en trygghetspunkt går det kanske att ladda där.',
        en: 'Keep a charged power bank and a car charger. If the municipality has opened a safety point, you may be able to charge there.',
      },
    ],
  },
} satisfies Record<string, AdviceSection>;
