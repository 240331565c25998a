import { once } from 'es-toolkit/function';

import { phrasesIn } from './cues';

const wordsIn = (text: string): Set<string> => new Set(text.split(/\s+/));

export const DEFINITE = wordsIn('my our the');
export const ARTICLES = wordsIn(
  'my our the a an any some that this those these',
);
export const PREPOSITIONS = wordsIn(
  'in on at of for from with to by as into inside under behind about',
);
export const AUXILIARIES = wordsIn(
  'is are was were am do does did have has had can could should shall would will may might',
);
export const PEOPLE =
  wordsIn(`people person persons friend friends family wife husband hubby partner boyfriend girlfriend sister brother son
    daughter kids kid children parents cousin neighbour neighbor neighbours boss colleague landlord guy
    lady mate police company mum mom mother dad father grandson granddaughter uncle aunt flatmate roommate`);

/** Words that change no answer. Any other word must be understood, or owned up to. */
export const FILLER = new Set([
  ...ARTICLES,
  ...PREPOSITIONS,
  ...AUXILIARIES,
  ...PEOPLE,
  ...wordsIn(`i me myself mine we us ours you your it itself they them their theirs its he she him her his there here
    be been being doing done having must if whether but so because then though although while also too
    either both just only even still yet already again anymore ever now currently current presently atm
    rn nowadays moment up down out off away along across among within through throughout during since
    until till before after ago once onto towards regarding re via including include includes included
    counting such own same rest remaining

    please pls plz kindly sorry ok okay alright right yes yeah yep yup nope nah oh ah um umm uh er hm hmm
    ugh argh oops wow lol haha omg btw fyi tbh yo oi hiya well anyway actually really honestly seriously
    basically literally exactly precisely simply quickly quick fast asap maybe perhaps probably possibly
    definitely generally originally initially totally absolutely very quite pretty rather super
    kinda sorta ish bit lot lots loads much many few several couple far ballpark realistically
    nearly almost properly accidentally apparently obviously hopefully finally usually unfortunately specifically
    completely entirely truly certainly clearly frankly personally essentially effectively technically eventually
    constantly desperately urgently briefly genuinely slightly somehow sometime anyhow always forever later doable feasible realistic exist exists reach reaches taken concern concerns sir madam gosh blimey
    explain mention notice recall guessing reckoned meaning managed manage bothered interested
    according based given telling talking looked figured realised realized noticed remembered sorting tidying
    skint busy bored tired worried stressed
    cool great nice good fine lovely awesome brilliant perfect wait hang damn bloody hell heck earth
    mate dude buddy bro man pal almirah assistant app question answer curious wonder wondering wondered

    know knew think thinking thought reckon guess suppose supposed believe feel feeling seem seems say said
    says ask asking asked asks wants want wanted wanting need needs needed needing like love hope hoping wish
    try trying tried let lets see look looking check checking checked confirm remember remind forget forgot
    figure calculate go goes going gone went come comes coming came take takes taking took put putting kept
    gets keeps stay stays staying hunting searching offered left leave leaving live lives living sit sits sitting lying hanging hiding hidden hide stash stick stuck
    hold holds holding contain contains bring brought bringing turn happen happens happening mean means mind bother consider
    considering decide deciding start expect expected able likely possible sure ready available handy
    recorded record records logged marked tagged flagged filed registered tracked tracking attached
    uploaded called named name names file system database account data

    provide identify indicate specify enumerate itemise itemize outline determine compute assess obtain retrieve
    dig inform whose whichever wherein thereof therein hereby herein respectively classified designated
    categorised categorized considered deemed regarded described documented assigned allocated situated
    held placed positioned require requires requiring distinct released generated fairly required necessary incurred associated relating related pertaining belong belongs
    remain remains remained constitute constitutes represent represents comprise comprises qualify qualifies
    precise true correct accurate supporting experienced performed undergone suffered sustained manufactured conducted undertaken elapsed passed
    original initial present estimated projected anticipated predicted calculated approximate probable potential
    aggregate cumulative accumulated accrued collective gross monetary financial nominal existing relevant
    applicable respective corresponding following eligible period duration term basis extent
    anyways indeed surely suddenly sadly luckily immediately especially perfectly easily readily
    reasonably officially formally mainly purely merely ultimately practically ideally presumably
    ton tons heaps whatsoever crap shit stupidly silly crazy funny weird darling guys folks swear bet
    promise imagine understand heard hear told talk speak knows knowing thinks believed assume assumed
    reckons realise realize learn discover found happened worry hurry truth fact honest

    pair pairs set sets number numbers figure time day days place spot way point part full complete
    single individual individually separate separately together various certain particular specific actual
    real exact rough proper main general usual normal regular important useful valid somewhere anywhere
    everywhere around nothing none whatever collection situation obvious suitable appropriate attributable level wise terms order round`),
]);

/** Turns of phrase whose words would otherwise be read one by one. */
export const fillerPhrases = once(
  () =>
    new Set(
      phrasesIn({
        filler: `can/could/would/will/do you, can/could/would/will you please, help me/us, let me know/see,
          any/no idea/clue/chance, by chance, by any chance, not know/remember/recall/sure/decide/think/imagine/believe,
          fall/falls within/into, in force/effect/respect/relation/regard, seen better days, cleaned me/us out, lost/lose/losing track, as things stand, or not, or so/something/what/anything,
          right now, at moment/present, these days, over years, so far, to date, as of today/now, by way, in case, just in case,
          out of interest/curiosity, kind/sort of like, work/works/worked out, at all, of all, of all time, all right, first of all,
          one more thing/question, last question, next question, i have question, got question, on record/file,
          at home, around/in house/home, if any/anything/so, more or less, give or take, no worries, no wait,
          make/makes/has/have sense, make sure, can/could/may see/get/have list, a list, lying around anywhere,
          records say/show, my records say/show, to/on my records, go to a/an/the, got it, where do/should start/begin, how bad, of house/flat/apartment, in flat/apartment, end/ended/ends up, by now, for now/me/example/instance, a rough idea/estimate, am/are broke, flat broke, each one, of each, next to, if had to, have/has/had to, at end of day, in end, a second, top of head,
          for life of me, ages/while ago/back, back then, account/accounts/accounted/accounting for, made up of, consist/consists of, cut/cutting back/down, have/had/having/take/took look, other people/persons, since purchase/purchased/buying/new/bought/got, since date/day/time of purchase`,
      }).map(([phrase]) => phrase),
    ),
);

/** They describe a thing without telling it from another, unless a name has them. */
export const LOOSE =
  wordsIn(`old new big little small large tiny huge spare dark light pale bright
  trusty fancy posh decent comfy stupid beloved main good nice lovely current`);
