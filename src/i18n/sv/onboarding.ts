import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  progress: 'Steg {{step}} av {{total}}',
  skip: 'Hoppa över',
  skipAll: 'Hoppa över allt',
  why: 'Därför frågar vi',
  welcome: {
    title: 'Välkommen till Varsko',
    text: 'Se direkt om något allvarligt berör dig, och se till att ditt hushåll är förberett.',
    action: 'Kom igång',
    officialTitle: 'Officiell information',
    officialText:
      'Varningarna kommer direkt från svenska myndigheter. Varsko är en fristående app och drivs inte av dem.',
    accountTitle: 'Inget konto',
    accountText: 'Du behöver inte registrera dig, och du spåras inte.',
    locationTitle: 'Ditt privatliv skyddas',
    locationText: 'Din plats lämnar aldrig telefonen.',
  },
  location: {
    title: 'Varningar där du är',
    text: 'Med din plats visas det som är nära dig först, och du ser de närmaste skyddsrummen.',
    why: 'Din plats används bara när appen är öppen och jämförs i telefonen. Google, som ritar kartan, ser vilket område du tittar på. Därför går kartan till din position först när du trycker på ”Min plats”.',
    action: 'Tillåt platsåtkomst',
  },
  notifications: {
    title: 'Få veta när det gäller',
    text: 'Få en notis vid VMA, orange eller röd vädervarning och krisnyheter i ditt område.',
    limitsTitle: 'Lita inte bara på Varsko',
  },
  home: {
    title: 'Var bor du?',
    why: 'Din hemkommun bevakas även när du är bortrest eller har stängt av platsåtkomsten.',
  },
};
