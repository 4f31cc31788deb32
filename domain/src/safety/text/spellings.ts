/** Each entry reads "standard spelling: the ways people type it". Rules use only the standard. */
const variants = `
  i am: im iam; i have: ive; i would: id; i am going to: ima imma; you are: youre; you: u ya yall;
  you have: youve; they are: theyre; they will: theyll; they would: theyd; it will: itll;
  it would: itd; it is: its; that is: thats; there is: theres; what is: whats; he is: hes;
  she is: shes; do not: dont dnt dinnae; does not: doesnt; did not: didnt didnae; is not: isnt;
  can not: cant cannot cnt cannae canny; will not: wont willnae; would not: wouldnt wouldnae;
  could not: couldnt; should not: shouldnt; was not: wasnt wasnae; were not: werent;
  are not: arent; have not: havent; has not: hasnt; had not: hadnt; not: aint;
  want to: wanna wana wanne waan; going to: gonna gona gunna gon finna; got to: gotta;
  trying to: tryna; out of: outta; do not know: dunno; i do not know: idk; right now: rn;
  about: abt bout; because: bc cuz cos coz bcuz; tonight: tn tonite 2nite 2night;
  tomorrow: tmr tmrw tmw tomoz tommorow tomorow tommorrow 2moro; people: ppl; please: pls plz;
  through: thru; though: tho; until: til till; would: wud; them: em; my: ma mah; to: tae;
  everyone: everybody every1 evryone; no one: nobody noone no1 naebody; someone: somebody;
  anyone: anybody; mum: mom mam mother mama momma mommy mummy mums moms; dad: father daddy dads;
  i: mi; little: lil; brother: bro; sister: sis;
  myself: meself maself masel myselff; were: wer; wish: wsh;
  kill: kil kll k1ll; killing: kiling; die: d1e di3; dead: ded deid; dying: dieing;
  unalive: unlive; kill myself: killmyself; self harm: selfharm sh; self harming: selfharming;
  self harmed: selfharmed; overdose: od overdoze overdoes; overdosed: oded; cut: cvt;
  overdosing: oding; cutting: cuting cvtting; disappear: dissapear disapear dissappear;
  burden: burdon burdan berden; wrists: wrist rists; tried: tryed; written: writen; okay: ok;
  goodbye: goodbyes farewell farewells; medicine: medication medications medicines meds med;
  mg: milligram milligrams mgs mcg; laughing: lol lmao lmfao haha hahaha rofl jk;
  counsellor: counselor; practise: practice; practised: practiced; practising: practicing;
  apologise: apologize; apologised: apologized; apologising: apologizing; favourite: favorite;
  organise: organize; organised: organized; organising: organizing; favour: favor;
  finalise: finalize; finalised: finalized; finalising: finalizing; jewellery: jewelry;
  realise: realize; realised: realized; recognise: recognize; generalised: generalized;
  going: goin; being: bein; dying: dyin; doing: doin; thinking: thinkin; killing: killin;
  living: livin; ending: endin; taking: takin; giving: givin; saving: savin; sitting: sittin;
  standing: standin; jumping: jumpin; hanging: hangin; cutting: cuttin; hurting: hurtin;
  waking: wakin; coming: comin; getting: gettin; putting: puttin; fixing: fixin; nothing: nothin;
  feeling: feelin; planning: plannin planing; wishing: wishin; looking: lookin; trying: tryin`;

/** Dropped, so that "I just really want to fucking die" reads as "I want to die". */
const fillers = `
  just jus jst really rly actually literally honestly genuinely seriously truly simply basically
  kinda sorta totally completely absolutely utterly very quite lowkey highkey deadass legit tbh ngl
  fr fucking fuckin fking fkn fcking effing freaking frickin damn goddamn bloody even ever still
  already also probably maybe perhaps possibly definitely certainly clearly obviously sometimes
  often constantly always occasionally frequently desperately actively currently eventually
  officially somehow um uh`;

/** Words that carry a signal, and that no other word is one slip of the thumb away from. */
const worthGuessing = `
  myself killing overdose anymore tonight everything everyone goodbye disappear thinking hopeless
  worthless paracetamol cutting`;

let table: Map<string, string[]> | undefined;

// Built on first use, to keep it out of the app's launch.
function buildTable(): Map<string, string[]> {
  const built = new Map<string, string[]>();
  for (const word of splitOnSpaces(worthGuessing)) {
    for (const slip of slipsOf(word)) built.set(slip, [word]);
  }
  for (const entry of variants.split(';')) {
    const [standard = '', typed = ''] = entry.split(':');
    for (const word of splitOnSpaces(typed)) built.set(word, splitOnSpaces(standard));
  }
  for (const filler of splitOnSpaces(fillers)) built.set(filler, []);
  return built;
}

/** The word with a letter left out, or with two neighbours swapped. */
function slipsOf(word: string): string[] {
  return [...word].flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    return [before + after, before + after.slice(0, 1) + letter + after.slice(1)];
  });
}

function splitOnSpaces(text: string): string[] {
  return text.trim().split(/\s+/);
}

const misspeltSuicide = /^s(?:u|ui|iu|oo|uy|u1)[cs]{1,2}[iy1ue]{0,2}c?d(e|es|al|el|le)?$/;
const onlyLooksLikeIt = /^(?:suc+e+de?s?|sussed)$/;
/** Generic names share their endings, so these also find the ones that no list has. */
const namedLikeAMedicine =
  /..(?:azepam|azolam|pramine|triptyline|oxetine|faxine|lopram|apine|idone|[^l]olol|codone)$/;
const fewInWords = /^(?:two|three|four|five)$/;
const manyInWords = /^(?:six|seven|eight|nine|ten|eleven|twelve|hundred|dozen)$/;
const teensAndTens = /^(?:twen|thir|fou?r|fif|six|seven|eigh|nine)(?:teen|ty)$/;
const MOST_THAT_IS_FEW = 5;

/** Numbers keep only their size: two tablets are a dose, and twenty are not. */
function sizeOf(number: number): string {
  if (number === 0) return 'zero';
  if (number === 1) return 'one';
  return number <= MOST_THAT_IS_FEW ? '#few' : '#many';
}

/** The standard words for one typed word: none for a filler, several for a contraction. */
export function standardWords(word: string): string[] {
  table ??= buildTable();
  const listed = table.get(word);
  if (listed) return listed;

  if (/^\d+$/.test(word)) return [sizeOf(Number(word))];
  if (fewInWords.test(word)) return ['#few'];
  if (manyInWords.test(word) || teensAndTens.test(word)) return ['#many'];
  if (namedLikeAMedicine.test(word)) return ['#drug'];
  if (misspeltSuicide.test(word) && !onlyLooksLikeIt.test(word)) {
    return [word.includes('l') ? 'suicidal' : 'suicide'];
  }
  return [word];
}
