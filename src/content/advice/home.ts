import type { AdviceSection } from '../types';

export const HOME_SECTIONS = {
  'one-week': {
    icon: 'home',
    title: { sv: 'Klara dig själv i en vecka', en: 'Manage on your own for a week' },
    keywords: {
      sv: 'hemberedskap, krislåda, krisberedskap, prepping, preppa, förbereda, klara vecka, ha hemma, 72 timmar, komma igång',
      en: 'preparedness, emergency kit, survival kit, prepping, supplies, how prepare, one week, 72 hours, get started',
    },
    sources: ['mcf', 'krisinformation'],
    page: 'homePreparedness',
    points: [
      {
        sv: 'Ordna vatten, mat, värme och kommunikation för minst en vecka, om du har möjlighet. Då kan samhällets hjälp gå till dem som behöver den mest.',
        en: 'Arrange water, food, warmth and communication for at least a week, if you are able to. Public help can then reach those who need it most.',
      },
      {
        sv: 'Räkna med att värme, kranar, toalett, kortbetalning, mobilnät och transporter kan sluta fungera, och att mat, bränsle och läkemedel kan ta slut.',
        en: 'Expect that heating, taps, toilets, card payments, mobile networks and transport may stop, and that food, fuel and medicine may run short.',
      },
      {
        sv: 'Skaffa lite i taget och utgå från ert hushåll. En del saker kan ni dela med grannarna.',
        en: 'Get a few things at a time, going by what your household needs. Some can be shared with the neighbours.',
      },
      {
        sv: 'Bestäm var ni ses om ni inte får kontakt. Titta till grannar och anhöriga.',
        en: 'Decide where to meet if you lose contact. Look in on neighbours and relatives.',
      },
      { sv: 'Ha gärna bilen fulltankad.', en: 'If possible, keep the car fuelled up.' },
      {
        sv: 'Vill du göra mer? Gå med i en frivillig försvarsorganisation, lär dig HLR, ge blod eller planera med grannarna.',
        en: 'Want to do more? Join a voluntary defence organisation, learn CPR, donate blood or make plans with your neighbours.',
      },
    ],
  },
  'storing-water': {
    icon: 'water',
    title: { sv: 'Lagra vatten hemma', en: 'Store drinking water' },
    keywords: {
      sv: 'vatten, dricksvatten, lagra vatten, förvara vatten, mycket vatten, liter vatten, vattendunk, vattenbrist, vattenavbrott, vattentank, nödvatten, inget vatten, vattnet slut, vattnet avstängt, inget kranen, kranen torr, vattnet borta',
      en: 'water, store water, much water, litres water, liters water, water container, water shortage, water tank, no water, water off, water cut, bottled water, no water tap, nothing tap, tap dry, water outage',
    },
    sources: ['mcf', 'krisinformation'],
    page: 'water',
    points: [
      {
        sv: 'Räkna med minst 3 och helst upp till 5 liter per vuxen och dygn till dryck, mat och enkel hygien. Det blir 21–35 liter på en vecka. Husdjur behöver eget vatten.',
        en: 'Allow at least 3 and preferably up to 5 litres a day for each adult, for drinks, meals and simple washing. That makes 21–35 litres a week. Pets need water on top of that.',
      },
      {
        sv: 'Lagra det du får plats med. Även lite gör nytta.',
        en: 'Store what you have room for. Even a little is useful.',
      },
      {
        sv: 'Fyll rena dunkar som är avsedda för dricksvatten, stäng dem väl och ställ dem mörkt och svalt. Då håller vattnet i många månader.',
        en: 'Fill clean containers meant for drinking water, close them well and put them somewhere cool and dark. The water then lasts for many months.',
      },
      {
        sv: 'Titta, lukta och smaka på det lagrade vattnet en eller två gånger om året. Drick inte vatten som är grumligt, starkt färgat eller luktar eller smakar illa, utan byt ut det.',
        en: 'Check the look, smell and taste of stored water once or twice a year. If it is murky or strongly coloured, or the smell or taste is off, replace it instead of drinking it.',
      },
      {
        sv: 'Frys in vatten i plastflaskor som kylklampar och reserv. Fyll dem inte helt, för då spricker de.',
        en: 'Freeze water in plastic bottles, to chill food and as a reserve. A completely full bottle will burst.',
      },
      {
        sv: 'Ta med egna kärl om kommunen ställer ut vattentankar. Mängden kan vara begränsad.',
        en: 'Take containers with you if the municipality puts out water tanks. You may only get a limited amount.',
      },
    ],
  },
  'safe-water': {
    icon: 'beaker',
    title: { sv: 'Gör vatten säkert att dricka', en: 'Make water safe to drink' },
    keywords: {
      sv: 'koka vatten, koka dricksvatten, rena vatten, rena dricksvatten, rent vatten, koka, kokning, kokningsrekommendation, kokpåbud, vattenrening, desinficera vatten, reningstabletter, vattenfilter, kranvatten, dricka vatten, förorenat, smutsigt vatten, brunt vatten, vatten luktar, vatten smakar, bakterier, parasiter, sjövatten, regnvatten, smälta snö, dricka snö, otjänligt, grumligt, dricka sjön, dricka bäck',
      en: 'boil, boil water, treat water, purify, purify water, purification, clean water, safe water, safe drink, tap water, filter water, disinfect water, contaminated, contaminated water, dirty water, brown water, water smells, water tastes, bacteria, parasites, lake water, river water, rainwater, melt snow, drinkable, cloudy water, drink snow, sterilise water',
    },
    sources: ['mcf', 'krisinformation', 'municipalities', 'newsReports', 'independentGuides'],
    page: 'water',
    hasFlameWarning: true,
    points: [
      {
        sv: 'Kan vattnet innehålla bakterier, virus eller parasiter: koka det tills det bubblar kraftigt med stora bubblor. Låt det svalna i ett rent kärl.',
        en: 'If the water may hold bacteria, viruses or parasites, bring it to a rolling boil with big bubbles. Let it cool in a clean container.',
      },
      {
        sv: 'Kokning tar inte bort kemikalier eller alggifter. Sådant vatten blir inte säkert att dricka av att kokas.',
        en: 'Boiling does not remove chemicals or algal toxins, so it does not make such water safe to drink.',
      },
      {
        sv: 'Koka alltid sjövatten, bäckvatten och smält snö eller is. Hämta där vattnet strömmar eller långt från stranden.',
        en: 'Lake water, stream water and melted snow or ice must always be boiled. Collect from moving water or well away from the shore.',
      },
      {
        sv: 'Lita inte på reningstabletter och filter mot kemiska föroreningar. De hjälper bara mot smittämnen.',
        en: 'Do not rely on tablets or filters against chemical pollution. They only work on germs.',
      },
      {
        sv: 'Vid en kokningsrekommendation: ta kokt vatten även till tandborstning, is, saft, kaffebryggaren och sköljning av frukt och grönt.',
        en: 'During a boil notice, boiled water is also needed for teeth, ice cubes, mixing drinks, the coffee maker and rinsing food that is eaten raw.',
      },
      {
        sv: 'Vid en kokningsrekommendation går det bra att duscha och tvätta händer och kläder i okokt vatten. Se till att små barn inte sväljer det.',
        en: 'During a boil notice, you can shower and wash hands and clothes in unboiled water. Make sure that small children do not swallow it.',
      },
    ],
  },
  'storing-food': {
    icon: 'restaurant',
    title: { sv: 'Bygg upp ett matförråd', en: 'Build up a food store' },
    keywords: {
      sv: 'mat, matförråd, livsmedel, konserver, kalorier, bäst före, skafferi, lagra mat, bunkra, torrvaror, äta',
      en: 'food, store food, tins, canned, calories, best before, expired food, pantry, stockpile, groceries, eat',
    },
    sources: ['foodAgency', 'mcf'],
    page: 'food',
    points: [
      {
        sv: 'Ha så mycket mat att ni inte behöver handla på minst en vecka. Köp lite extra när du ändå handlar, ät ur förrådet och fyll på.',
        en: 'Have enough food to go at least a week without a shop. Add a few extras to your usual basket, eat from the store and refill it.',
      },
      {
        sv: 'Välj mättande mat som ni tycker om. Den ska klara rumstemperatur, inte kräva mycket vatten och gå snabbt att göra i ordning eller kunna ätas direkt.',
        en: 'Choose hearty food that you enjoy. It should last unchilled, take little water and be quick to prepare or ready to eat.',
      },
      {
        sv: 'Räkna med cirka 1\u00a0800–2\u00a0800 kcal per dag för en vuxen som rör sig lite eller måttligt, och 1\u00a0100–3\u00a0000 kcal för barn och tonåringar beroende på ålder.',
        en: 'Allow roughly 1,800–2,800 kcal a day for an adult who is lightly or moderately active, and 1,100–3,000 kcal for a child or teenager, depending on age.',
      },
      {
        sv: 'Tänk på spädbarn, husdjur, allergier och specialkost.',
        en: 'Remember infants, pets, allergies and special diets.',
      },
      {
        sv: 'Köp små förpackningar, eftersom det som är öppnat inte går att hålla kallt.',
        en: 'Buy small packs, as you will have no way to keep opened food cold.',
      },
      {
        sv: 'Titta, lukta och smaka när bäst före-datumet har gått ut. Maten går att äta om den har förvarats rätt och förpackningen är hel.',
        en: 'Look, smell and taste once the best-before date has passed. Food that was kept properly in an undamaged pack can still be eaten.',
      },
    ],
  },
  payments: {
    icon: 'cash',
    title: { sv: 'Ha flera sätt att betala', en: 'Have more than one way to pay' },
    keywords: {
      sv: 'pengar, kontanter, betala, betalning, bankkort, kortet, kortbetalning, Swish, bankomat, uttagsautomat, bank',
      en: 'money, cash, pay, payment, card, Swish, ATM, cash machine, bank',
    },
    sources: ['mcf', 'newsReports'],
    page: 'payments',
    points: [
      {
        sv: 'Ha kontanter i små valörer som räcker till minst en veckas inköp, och använd dem då och då.',
        en: 'Have enough small notes and coins for at least a week’s shopping, and use cash from time to time.',
      },
      {
        sv: 'Ett riktmärke är cirka 1\u00a0000 kronor per vuxen för en vecka, i blandade valörer. Anpassa summan efter hushållets behov.',
        en: 'A rule of thumb is around SEK 1,000 per adult for one week, in a mix of denominations. Adjust it to your household’s needs.',
      },
      {
        sv: 'Sprid riskerna med konton i olika banker, kort från olika kortnätverk och en mobiltjänst som Swish.',
        en: 'Spread the risk: use more than one bank, more than one card network, and a mobile service like Swish.',
      },
      {
        sv: 'Behåll plastkorten och lär dig pinkoderna, ifall det inte går att blippa.',
        en: 'Hold on to your plastic cards and learn their PINs, as contactless payment may fail.',
      },
      { sv: 'Skaffa mer än en e-legitimation.', en: 'Get more than one kind of electronic ID.' },
    ],
  },
  toilet: {
    icon: 'trash',
    title: { sv: 'Ordna toalett utan vatten', en: 'Manage the toilet without water' },
    keywords: {
      sv: 'toalett, toa, wc, hygien, avlopp, spola, bajsa, kissa, nödtoalett, toalett utan vatten',
      en: 'toilet, loo, wc, bathroom, hygiene, sewage, flush, poo, poop, pee, toilet without water',
    },
    sources: ['mcf'],
    page: 'hygiene',
    points: [
      {
        sv: 'Använd inte toaletten som vanligt när det inte går att spola, för då blir det snart stopp. Du kan kissa i den, men lägg papperet i en hink med tätt lock.',
        en: 'Do not use the toilet as usual when it cannot be flushed, or it will soon clog. You can pee in it, but put the paper in a tightly lidded bin.',
      },
      {
        sv: 'Bajsa i en plastpåse som du sätter i toaletten, eller i en hink med lock. Täck med kompostströ eller sågspån och knyt ihop påsen.',
        en: 'For poo, fit a plastic bag in the bowl or use a bucket with a lid. Add sawdust or compost litter and tie the bag.',
      },
      {
        sv: 'Lämna avfallet där kommunen anvisar, och var extra noga med hygienen.',
        en: 'Leave the waste where the municipality tells you to, and be especially careful about hygiene.',
      },
      {
        sv: 'Utomhus kan du gräva en grop långt från vatten och stigar. Fyll igen den ordentligt.',
        en: 'If you go outdoors, dig a pit well away from water and paths, and fill it in properly.',
      },
    ],
  },
  medicines: {
    icon: 'medical',
    title: { sv: 'Ha medicin för minst en månad', en: 'Keep at least a month of medicine' },
    keywords: {
      sv: 'medicin, läkemedel, recept, apotek, tabletter',
      en: 'medicine, medication, meds, prescription, pharmacy, pills',
    },
    sources: ['healthBoard', 'mcf', 'krisinformation'],
    page: 'homePreparedness',
    points: [
      {
        sv: 'Ha alltid minst en månads förbrukning hemma om du under lång tid använder receptbelagda läkemedel eller förskrivna förbrukningsartiklar. Går inte det, så ha så mycket du kan.',
        en: 'Always have at least a month’s supply at home if you use prescription medicine or prescribed supplies over the long term. If that is not workable, have as much as you can.',
      },
      {
        sv: 'Hämta ut nytt redan när du har en månads förbrukning kvar, så att du aldrig har mindre än så. Använd det äldsta först. Du behöver inte hamstra.',
        en: 'Collect your refill while you still have a month’s supply, so that you never have less. Use the oldest pack first. There is no need to hoard.',
      },
      {
        sv: 'Rådet gäller inte receptfria varor, korta kurer, doser som håller på att ställas in, läkemedel med bestämt uttagsintervall, dospåsar eller livsmedel på recept.',
        en: 'This does not apply to non-prescription products, short treatments, doses that are not yet settled, medicines collected at fixed intervals, dose bags or food on prescription.',
      },
    ],
  },
  'private-well': {
    icon: 'water',
    title: {
      sv: 'Ordna vatten om du har egen brunn',
      en: 'Keep the water coming from a private well',
    },
    keywords: {
      sv: 'brunn, egen brunn, brunnsvatten, vattenpump, handpump, hydrofor',
      en: 'well water, private well, own well, my well, our well, well pump, water pump, hand pump, borehole',
    },
    sources: ['mcf', 'municipalities'],
    page: 'water',
    points: [
      {
        sv: 'Har du egen brunn stannar pumpen så fort strömmen går. Lagra därför dricksvatten hemma.',
        en: 'With a private well, the pump stops as soon as the power goes. So keep drinking water stored at home.',
      },
      {
        sv: 'Planera hur du får upp vatten utan el: med hink, handpump eller elverk. Kör aldrig ett bränsledrivet elverk inomhus.',
        en: 'Plan how to draw water without mains power: a bucket, a hand pump or a generator. Never run a fuel-powered generator indoors.',
      },
      {
        sv: 'Låt analysera vattnet efter en översvämning eller något annat som kan ha påverkat brunnen.',
        en: 'Have the water tested after a flood or anything else that may have affected the well.',
      },
    ],
  },
} satisfies Record<string, AdviceSection>;
