import type { AdviceSection } from '../types';

export const EXTRA_SUPPORT_SECTIONS = {
  'extra-support': {
    icon: 'accessibility',
    title: {
      sv: 'Planera för den som behöver extra stöd',
      en: 'Plan for people who need extra support',
    },
    keywords: {
      sv: 'funktionsnedsättning, funktionshinder, handikapp, äldre, gammal, gamla, hemtjänst, assistans, demens',
      en: 'disability, disabled, elderly, old people, home care, carer, dementia, special needs',
    },
    sources: ['mcf', 'krisinformation', 'sosAlarm'],
    page: 'extraSupport',
    points: [
      {
        sv: 'Räkna med att stöd du brukar få kan bli försenat eller se annorlunda ut. Rätten till det finns kvar, och kommunen ansvarar fortfarande för äldreomsorg, vatten, räddningstjänst och skola.',
        en: 'Expect that your usual support may be delayed or look different. You are still entitled to it, and the municipality is still in charge of elder care, water, rescue services and schools.',
      },
      {
        sv: 'Packa glasögon, hörapparat, dosett, rollator och andra hjälpmedel. Hjälp den som inte kan packa själv.',
        en: 'Bring glasses, hearing aids, pill organisers, walkers and other aids. Lend a hand to those who cannot pack for themselves.',
      },
      {
        sv: 'Läs myndighetens broschyr på lätt svenska eller andra språk, eller ta del av den på teckenspråk, som ljud eller i punktskrift.',
        en: 'Get the official brochure in the form that suits you: Easy Swedish, another language, sign language, audio or braille.',
      },
      {
        sv: 'Hjälpen kommer inte alltid av sig själv. Fråga kommunen vad som gäller för dig, och berätta för grannarna vad du kan behöva.',
        en: 'Help does not always come unasked. Ask the municipality what applies to you, and tell your neighbours what you may need.',
      },
    ],
  },
  'care-alarms': {
    icon: 'radio-button-on',
    title: {
      sv: 'Lita inte bara på trygghetslarmet vid strömavbrott',
      en: 'Do not rely on a care alarm alone in a power cut',
    },
    keywords: {
      sv: 'trygghetslarm, larmknapp, larmarmband, trygghetstelefon, larm hemtjänst, larm funkar inte',
      en: 'care alarm, personal alarm, safety alarm, medical alarm, alarm button, elderly alarm, panic button, pendant, alarm not working',
    },
    sources: ['municipalities', 'mcf', 'newsReports'],
    page: 'extraSupport',
    points: [
      {
        sv: 'Ett trygghetslarm kan sluta fungera vid strömavbrott. Det går över till batteri, men behöver också mobilnät eller fiber, som kan slås ut långt tidigare.',
        en: 'A care alarm can stop working in a power cut. It switches to a battery, but also needs the mobile network or fibre, which may fail much sooner.',
      },
      {
        sv: 'Fråga kommunen hur länge batteriet räcker och vad som gäller för dig vid ett avbrott.',
        en: 'Ask the municipality how long the battery lasts and what applies to you in an outage.',
      },
      {
        sv: 'Berätta för grannar och anhöriga att du kan behöva hjälp. Känner du någon med trygghetslarm: titta till personen.',
        en: 'Tell neighbours and relatives that you may need help. If you know someone with a care alarm, look in on them.',
      },
      { sv: 'Provlarma en gång i månaden.', en: 'Test the alarm once a month.' },
    ],
  },
  'medical-aids': {
    icon: 'pulse',
    title: { sv: 'Håll eldrivna hjälpmedel igång', en: 'Keep powered medical aids running' },
    keywords: {
      sv: 'hjälpmedel, syrgas, respirator, ventilator, CPAP, andningsapparat, dialys, medicinsk utrustning, medicinteknisk',
      en: 'medical aid, medical device, medical equipment, oxygen, ventilator, respirator, CPAP, dialysis, breathing machine',
    },
    sources: ['regionBlekinge', 'sosAlarm'],
    page: 'extraSupport',
    hasEmergencyCall: true,
    points: [
      {
        sv: 'Ring 112 om ett hjälpmedel stannar och det innebär fara för livet. Ring 1177 för råd när det inte är akut.',
        en: 'Call 112 if an aid stops and that puts a life in danger. Call 1177 for advice when it is not urgent.',
      },
      {
        sv: 'Håll både det inbyggda batteriet och reservbatterierna laddade.',
        en: 'Keep both the built-in battery and the spares charged.',
      },
      {
        sv: 'Fråga vårdgivaren som lämnade ut hjälpmedlet vad du ska göra vid strömavbrott. Gör det i förväg.',
        en: 'Ask the care provider who issued the aid what to do in a power cut. Do so in advance.',
      },
    ],
  },
  'chilled-medicine': {
    icon: 'medical',
    title: {
      sv: 'Ta hand om insulin och annan kyld medicin',
      en: 'Look after insulin and other chilled medicine',
    },
    keywords: {
      sv: 'insulin, diabetes, diabetiker, medicin kyl, medicin kylskåp, medicin kallt, läkemedel kyl, läkemedel kylskåp, läkemedel kallt, insulin kyl, insulin kylskåp, insulin kallt',
      en: 'insulin, diabetes, medicine fridge, medicine chilled, medicine cold, medicine refrigerated, medication fridge, medication chilled, medication cold, medication refrigerated, insulin fridge, insulin chilled, insulin cold, insulin refrigerated',
    },
    sources: ['medicinesAgency', 'insulinSite', 'sosAlarm'],
    page: 'homePreparedness',
    points: [
      {
        sv: 'Läs i bipacksedeln hur just ditt läkemedel ska förvaras när kylen står stilla. Ring 1177 om du är osäker.',
        en: 'If the fridge stops, read in the leaflet how your particular medicine must be stored. Call 1177 if you are unsure.',
      },
      {
        sv: 'Insulin förvaras i 2–8\u00a0°C, men brukar hålla upp till 4 veckor i högst 25\u00a0°C. Bipacksedeln avgör. Anteckna när du börjar på en penna.',
        en: 'Insulin is stored at 2–8\u00a0°C, but usually lasts up to 4 weeks at no more than 25\u00a0°C. The leaflet decides. Note the day you start a pen.',
      },
      {
        sv: 'Använd aldrig insulin som har frusit. Bär det nära kroppen i kyla, och håll det borta från kylklampar och sol.',
        en: 'Never use insulin that has frozen. Carry it next to your body in the cold, and keep it away from ice packs and sunlight.',
      },
      {
        sv: 'Använd inte läkemedel som har ändrat utseende, lukt, smak eller konsistens. Skador syns inte alltid.',
        en: 'Do not use medicine whose look, smell, taste or texture has changed. Damage does not always show.',
      },
    ],
  },
  sight: {
    icon: 'eye-off',
    title: {
      sv: 'Förbered dig om du har nedsatt syn',
      en: 'Prepare if you are blind or have low vision',
    },
    keywords: {
      sv: 'blind, syn, synskadad, synnedsättning, ser dåligt, ledarhund, assistanshund, punktskrift',
      en: 'blind, sight, eyesight, vision, visually impaired, guide dog, assistance dog, service dog, braille',
    },
    sources: ['mcf'],
    page: 'sight',
    points: [
      {
        sv: 'Öva på vägen ut ur huset och vägen till närmaste skyddsrum.',
        en: 'Practise the way out of your building and the way to the nearest shelter.',
      },
      {
        sv: 'Ledarhundar och assistanshundar får följa med in i skyddsrum.',
        en: 'Guide dogs and assistance dogs may enter shelters.',
      },
      {
        sv: 'Räkna inte med att få hjälp utan att be om den. Prata med kommunen och grannarna i förväg.',
        en: 'Do not count on help without asking for it. Talk to the municipality and your neighbours in advance.',
      },
      {
        sv: 'Broschyren Om krisen eller kriget kommer finns som ljud och i punktskrift.',
        en: 'The brochure In case of crisis or war is available as audio and in braille.',
      },
    ],
  },
  hearing: {
    icon: 'ear',
    title: {
      sv: 'Förbered dig om du har nedsatt hörsel eller tal',
      en: 'Prepare if your hearing or speech is impaired',
    },
    keywords: {
      sv: 'döv, hörsel, hörselskadad, hörselnedsättning, hör dåligt, hörapparat, teckenspråk, SMS112, sms 112, smsa 112, döv 112, texttelefon, kan inte prata, talsvårigheter',
      en: 'deaf, hearing loss, hearing impaired, hard of hearing, hearing aid, sign language, SMS112, sms 112, text 112, deaf 112, cannot speak, mute, speech impaired',
    },
    sources: ['mcf', 'krisinformation', 'sosAlarm'],
    page: 'hearing',
    points: [
      {
        sv: 'Är du döv eller har nedsatt hörsel eller tal når du 112 med texttelefon eller SMS112. Se i förväg hos SOS Alarm om du behöver registrera dig.',
        en: 'If you are deaf, or your hearing or speech is impaired, reach 112 by text phone or SMS112. Check with SOS Alarm in advance whether you need to register.',
      },
      {
        sv: 'Med SMS112 skriver du vad som har hänt och var, med kommun och adress, och svarar sedan på frågorna. Ett sms kan dröja eller försvinna, så be någon ringa om det går.',
        en: 'With SMS112, write what has happened and where, with the municipality and address, then answer the questions. A text can be late or lost, so have someone phone if possible.',
      },
      {
        sv: 'Hör du inte sirenen kan du få VMA i apparna från Krisinformation och SOS Alarm.',
        en: 'If you cannot hear the siren, the apps from Krisinformation and SOS Alarm can alert you to a VMA.',
      },
      {
        sv: 'Ta hjälp av bildtelefoni eller texttelefoni för att ringa till exempel 113\u00a013.',
        en: 'Use a video or text relay service to call numbers like 113\u00a013.',
      },
      {
        sv: 'Ha ett inplastat kort om hur man kommunicerar med dig, numret till tolktjänsten, papper och penna samt reservbatterier eller en powerbank.',
        en: 'Carry a laminated card on how to communicate with you, the interpreter service’s number, pen and paper, and spare batteries or a power bank.',
      },
    ],
  },
  mobility: {
    icon: 'walk',
    title: {
      sv: 'Förbered dig om du har nedsatt rörelseförmåga',
      en: 'Prepare if your mobility is limited',
    },
    keywords: {
      sv: 'rullstol, elrullstol, permobil, rollator, käpp, kryckor, rörelsehindrad, rörelsenedsättning, svårt gå, kan inte gå',
      en: 'wheelchair, mobility, walker, walking frame, crutches, cannot walk',
    },
    sources: ['mcf'],
    page: 'mobility',
    points: [
      {
        sv: 'Använder du elrullstol: ha en manuell rullstol i reserv. Ha också en extra käpp eller rollator om du går med stöd.',
        en: 'If you use a powered wheelchair, have a manual one as a backup. Keep a spare stick or walker if you use one.',
      },
      {
        sv: 'Ta med sittdynan om du måste utrymma utan din rullstol.',
        en: 'Take your seat cushion if you have to evacuate without your wheelchair.',
      },
      {
        sv: 'Ha verktyg, pannlampa och visselpipa till hands.',
        en: 'Keep tools, a head torch and a whistle within reach.',
      },
      {
        sv: 'Fråga kommunen vilken hjälp du kan få, och öva på vägen ut.',
        en: 'Ask the municipality what help you can get, and practise your way out.',
      },
    ],
  },
} satisfies Record<string, AdviceSection>;
