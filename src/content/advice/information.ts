import type { AdviceSection } from '../types';

export const INFORMATION_SECTIONS = {
  vma: {
    icon: 'megaphone',
    title: { sv: 'Gör så här vid VMA', en: 'Act on a VMA' },
    keywords: {
      sv: 'VMA, viktigt meddelande, text-tv',
      en: 'VMA, important announcement, public announcement, teletext',
    },
    sources: ['mcf', 'krisinformation', 'parliament', 'sosAlarm'],
    page: 'vma',
    points: [
      {
        sv: 'Gör det som står i meddelandet och lyssna på Sveriges Radio P4. Ett VMA betyder omedelbar fara för liv eller hälsa, eller risk för stora skador på egendom eller miljö.',
        en: 'Do what the message says and listen to Sveriges Radio P4. A VMA (Important Public Announcement) means an immediate threat to life or health, or of major harm to property or the environment.',
      },
      {
        sv: 'Om du hör utomhussignalen och inte har fått andra instruktioner: gå in och stäng dörrar, fönster och om möjligt ventilationen.',
        en: 'If you hear the outdoor siren and have no other instructions, go inside and close doors, windows and, if you can, the ventilation.',
      },
      {
        sv: 'Ring inte 112 för att fråga vad som har hänt. Information får du på Krisinformation.se, på SVT Text sidan 599 och på telefon 113\u00a013.',
        en: 'Do not call 112 to ask what has happened. For information, use Krisinformation.se or SVT teletext page 599, or call 113\u00a013.',
      },
      {
        sv: 'Ett VMA i fredstid är ingen uppmaning att gå till ett skyddsrum.',
        en: 'A VMA in peacetime is not a call to go to a shelter.',
      },
      {
        sv: 'Meddelandet går ut i radio, tv, text-tv och appar och som sms i området. Det kan komma utan att någon siren hörs.',
        en: 'The message goes out on radio, TV, teletext and apps, and by text to phones in the area. There may be no siren.',
      },
      {
        sv: 'Det sänds främst på svenska. I början kan det vara ont om information på engelska.',
        en: 'It is issued mainly in Swedish, and English information may be scarce early on.',
      },
    ],
  },
  'se-alert': {
    icon: 'phone-portrait',
    title: { sv: 'Få varningar med SE-Alert', en: 'Get warnings through SE-Alert' },
    keywords: {
      sv: 'SE-Alert, varningssystem, cell broadcast, varning mobilen, larm mobilen, mobilen tjuter, varning sms',
      en: 'SE-Alert, cell broadcast, phone alert, phone warning, phone alarm, warning text',
    },
    sources: ['mcf', 'krisinformation'],
    page: 'vma',
    points: [
      {
        sv: 'Håll mobilens programvara uppdaterad. Du behöver ingen app och ingen registrering, men telefonen måste vara i det drabbade området.',
        en: 'Keep your smartphone’s software up to date. There is nothing to install or sign up for, but the phone has to be in the affected area.',
      },
      {
        sv: 'SE-Alert är byggt för att visa ett VMA på skärmen inom några sekunder, med ett skarpt ljud och vibration. Till en början är texten på svenska.',
        en: 'SE-Alert is designed to put a VMA on your screen within seconds, with a piercing sound and vibration. At first the text is in Swedish.',
      },
      {
        sv: 'Fortsätt lyssna efter sirener och på P4. SE-Alert är ett nytt komplement och ersätter ingen annan kanal.',
        en: 'Keep listening for sirens and to P4. SE-Alert is a new addition, and every other channel remains.',
      },
    ],
  },
  information: {
    icon: 'radio',
    title: { sv: 'Hitta bekräftad information', en: 'Find confirmed information' },
    keywords: {
      sv: 'radio, P4, frekvens, trygghetspunkt, nyheter, information, MSB, MCF, broschyr, vad händer, vad har hänt, kanal, lyssna',
      en: 'radio, P4, frequency, safety point, news, information, MSB, MCF, brochure, what happened, what is going on, channel, updates',
    },
    sources: ['mcf', 'krisinformation'],
    page: 'radio',
    points: [
      {
        sv: 'Lyssna på Sveriges Radio P4, beredskapskanalen som sänder även i kris och krig. De 25 lokala stationerna berättar om läget, vädret, vatten, hjälp och utrymning. Ta reda på din frekvens i förväg.',
        en: 'Tune in to Sveriges Radio P4, the emergency channel, which keeps broadcasting in crisis and war. Its 25 local stations cover events, weather, water, help and evacuation. Find your frequency before you need it.',
      },
      {
        sv: 'Läs myndigheternas bekräftade uppgifter på Krisinformation.se, och lokala besked på kommunens webbplats och sociala medier.',
        en: 'Read what the authorities have confirmed at Krisinformation.se, and local notices on your municipality’s site and social media.',
      },
      {
        sv: 'Ta reda på om kommunen öppnar trygghetspunkter, till exempel i en skola eller kyrka. Där kan det finnas information, värme, vatten och mobilladdning.',
        en: 'Find out whether your municipality opens safety points, perhaps in a school or a church. You may be able to get news and water there, warm up and charge your phone.',
      },
      {
        sv: 'Läs broschyren Om krisen eller kriget kommer. Bakom den står Myndigheten för civilt försvar (MCF), som före 2026 hette MSB.',
        en: 'Read the brochure In case of crisis or war. It comes from Myndigheten för civilt försvar (MCF), which was called MSB before 2026.',
      },
    ],
  },
  'calling-for-help': {
    icon: 'call',
    title: { sv: 'Ring efter hjälp', en: 'Call for help' },
    keywords: {
      sv: 'hjälp, nödnummer, nödsamtal, nödläge, SOS, telefonnummer, ringa, ambulans, polis, brandkår, räddningstjänst, sjukhus, läkare, inte fram 112, inte ringa, 112 fungerar inte, ingen täckning, telefonen fungerar inte, förgiftning, förgiftad, gift, svalt, överdos, hjärtinfarkt, hjärtattack, bröstsmärta, ont bröstet, kramper, epilepsi, allergisk reaktion, astma, astmaanfall, svårt andas, trafikolycka, bilolycka, krock, elstöt, inbrott, hundbett, biten hund, ingen mottagning, inget nät, brutit, ramlat, slagit huvudet',
      en: 'help, emergency number, emergency call, SOS, 911, 999, phone number, call, ambulance, police, fire brigade, fire department, hospital, doctor, cannot call, cannot reach 112, 112 not working, no signal, no coverage, no reception, phone not working, poison, swallowed, overdose, heart attack, chest pain, seizure, allergic reaction, anaphylaxis, asthma, asthma attack, trouble breathing, car crash, car accident, electric shock, burglar, chest hurts, dog bite, no service, broken bone, broken leg, broken arm, hit head',
    },
    sources: ['sosAlarm', 'krisinformation', 'mcf', 'healthcareGuide', 'independentGuides'],
    page: 'phoneNumbers',
    hasEmergencyCall: true,
    points: [
      {
        sv: 'Ring 112 bara vid akut fara för liv, egendom eller miljö. Berätta vad som har hänt, var det är och vilket nummer du ringer från. Du kan tala engelska eller få tolk.',
        en: 'Call 112 only if life, property or the environment is in immediate danger. Say what has happened, where it is and what number you are using. You can speak English or get an interpreter.',
      },
      {
        sv: 'Via 112 når du dygnet runt ambulans, räddningstjänst, polis, flyg-, sjö- och fjällräddning, giftinformation och jourhavande präst.',
        en: 'Day and night, 112 connects you to the ambulance, fire service and police, to rescue by air, at sea or in the mountains, and to poison advice and the duty priest.',
      },
      {
        sv: 'Kommer nödsamtalet inte fram? Ta ut sim-kortet och ring 112 igen, så kan telefonen använda vilket nät som helst som fungerar.',
        en: 'Emergency call not getting through? Remove the SIM card and try 112 again. The phone can then use whichever network is working.',
      },
      {
        sv: 'Utan täckning från någon operatör går det inte att ringa 112 med mobilen. Fungerar ingen telefon: ta dig till närmaste brandstation. Där kan det finnas en nödtelefon.',
        en: 'Without coverage from any operator, a mobile cannot reach 112. If no phone works, make your way to the nearest fire station. There may be an emergency phone there.',
      },
      {
        sv: 'Ring 113\u00a013 för att få eller lämna information om en större olycka eller kris. Från utländsk mobil är numret +46 77 33 113 13.',
        en: 'Call 113\u00a013 to get or give information about a major accident or crisis. On a foreign mobile, dial +46 77 33 113 13.',
      },
      {
        sv: 'När det inte är akut: ring 114\u00a014 till polisen, 1177 för sjukvårdsråd och 010-456 67 00 till Giftinformationscentralen.',
        en: 'When it is not urgent, call 114\u00a014 for the police, 1177 for medical advice and 010-456 67 00 for the Poisons Information Centre.',
      },
      {
        sv: 'Med utländsk telefon eller från utlandet når du 1177 på +46 771 11 77 00 och polisen på +46 77 114 14 00.',
        en: 'On a foreign phone or from another country, reach 1177 on +46 771 11 77 00 and the police on +46 77 114 14 00.',
      },
    ],
  },
  'false-information': {
    icon: 'eye',
    title: { sv: 'Genomskåda falsk information', en: 'See through false information' },
    keywords: {
      sv: 'desinformation, källkritik, rykte, propaganda, falsk, falska nyheter, fejk, sant, påverkan',
      en: 'disinformation, misinformation, fake, fake news, false, rumour, rumor, propaganda, hoax, true',
    },
    sources: ['krisinformation', 'municipalities'],
    page: 'brochure',
    points: [
      {
        sv: 'Kontrollera källan. Stater och organisationer sprider vilseledande uppgifter för att påverka oss och försvaga vår motståndsvilja.',
        en: 'Check the source. States and organisations spread misleading claims to influence us and wear down our will to resist.',
      },
      {
        sv: 'Fråga dig om det är fakta eller åsikt, vem som ligger bakom och varför, och om avsändaren går att lita på. Säger andra samma sak? Är uppgiften ny, och varför kommer den just nu?',
        en: 'Ask yourself whether it is fact or opinion, who is behind it and why, and whether they can be trusted. Does anyone else say the same? Is it recent, and why has it come up now?',
      },
      {
        sv: 'Var extra vaksam när något gör dig rädd eller arg. Leta efter en officiell bekräftelse och sprid inga rykten.',
        en: 'Take extra care when something makes you scared or angry. Seek official confirmation, and do not spread rumours.',
      },
    ],
  },
  'digital-security': {
    icon: 'lock-closed',
    title: { sv: 'Skydda dig digitalt', en: 'Stay secure online' },
    keywords: {
      sv: 'lösenord, nätfiske, bedrägeri, bluff, lurad, cyberattack, hackad, it-säkerhet, it-attack, BankID',
      en: 'password, phishing, fraud, scam, cyber, cyberattack, hacked, online security, BankID',
    },
    sources: ['krisinformation', 'municipalities'],
    page: 'brochure',
    points: [
      {
        sv: 'Ge varje tjänst ett eget långt lösenord med blandade tecken och håll det för dig själv. E-posten är viktigast.',
        en: 'Give every service its own long password of mixed characters, and keep it to yourself. Your email is the most important one.',
      },
      {
        sv: 'Stanna upp om ett meddelande stressar dig, för det kan vara nätfiske. Granska avsändaren, se upp med länkar och bilagor och lämna aldrig ut lösenord eller kortuppgifter.',
        en: 'Pause if a message rushes you, as it may be phishing. Look at who sent it, be careful with links and attachments, and never hand over a password or card details.',
      },
      {
        sv: 'Använd aldrig BankID på någon annans uppmaning.',
        en: 'Never use BankID at another person’s request.',
      },
      {
        sv: 'Installera säkerhetsuppdateringar direkt. Kopiera viktiga filer till en extern disk, ett usb-minne eller molnet.',
        en: 'Do not put off security updates. Copy important files to an external disk, a USB stick or the cloud.',
      },
      {
        sv: 'Har du blivit lurad? Byt inloggningsuppgifter, spärra kortet och gör en polisanmälan.',
        en: 'Have you been tricked? Change your login details, have the card blocked and report it to the police.',
      },
    ],
  },
  'other-languages': {
    icon: 'language',
    title: {
      sv: 'Läs råden på andra språk och lätt svenska',
      en: 'Read advice in other languages and easy Swedish',
    },
    keywords: {
      sv: 'språk, lättläst, lätt svenska, inte svenska, översättning, tolk, engelska, arabiska, persiska, farsi, dari, somaliska, tigrinja, ukrainska, ryska, polska, finska, spanska, turkiska, samiska, suomi, soomaali, polski, español, українська, русский, العربية, عربي, فارسی',
      en: 'language, easy Swedish, not speak Swedish, not understand Swedish, translation, interpreter, English, Arabic, Persian, Farsi, Dari, Somali, Tigrinya, Ukrainian, Russian, Polish, Finnish, Spanish, Turkish, Sami',
    },
    sources: ['mcf', 'krisinformation', 'sosAlarm'],
    page: 'phoneNumbers',
    links: [
      {
        page: 'easySwedish',
        title: { sv: 'Krisinformation på lätt svenska', en: 'Crisis information in easy Swedish' },
        languageNames: 'Lättläst',
      },
      {
        page: 'brochure',
        title: { sv: 'Om krisen eller kriget kommer', en: 'In case of crisis or war' },
        languageNames:
          'Lätt svenska, English, Suomi, Meänkieli, Sámegiella, Romani, Polski, Soomaali, Українська, العربية, فارسی',
      },
      {
        page: 'translatedNumbers',
        title: { sv: 'Viktiga telefonnummer', en: 'Important phone numbers' },
        languageNames: 'Español, Soomaali, Tigrinya, Русский, العربية, فارسی',
      },
      {
        page: 'translatedAttack',
        title: { sv: 'Råd vid attentat', en: 'Advice for an attack' },
        languageNames: 'Lätt svenska, Polski, Soomaali, Українська, العربية, فارسی',
      },
      {
        page: 'translatedSourceChecking',
        title: { sv: 'Källkritik', en: 'Checking sources' },
        languageNames:
          'Español, Polski, Soomaali, Tigrinya, Türkçe, Русский, Українська, العربية, فارسی',
      },
      {
        page: 'translatedWildfire',
        title: {
          sv: 'Gräs- och skogsbrand, på 15 språk',
          en: 'Grass and forest fires, in 15 languages',
        },
      },
    ],
    points: [
      {
        sv: 'På 112 kan du tala engelska eller få tolk. På 113\u00a013 kan du tala engelska.',
        en: 'On 112 you can speak English or get an interpreter. On 113\u00a013 you can speak English.',
      },
      {
        sv: 'Myndigheterna har råd på många språk. Länkarna kräver internet, så läs dem i förväg.',
        en: 'The authorities give advice in many languages. The links need the internet, so read them in advance.',
      },
    ],
  },
} satisfies Record<string, AdviceSection>;
