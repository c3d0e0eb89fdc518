/**
 * Frequent English and workshop words. They compete with the commands in the decoder, so that other speech is
 * not forced onto the nearest command. Words that noise makes indistinguishable from a command or a number
 * ("less", "bad", "for") left out.
 */
export const FILLER_WORDS = `
  a about above absolutely actually after again almost alright also always and anyway around ask away
  bar be bearing because been before behind below belt better big bit blue bolt boss both box break
  broken but cable came can can't careful change check clean clear close closed coffee cold come
  coming could cover cut damn day did does don't done door down drain drive driver dry easy empty enough
  even ever every everyone everything exactly fan fast faster feel few filter find fine finished first fix
  flow from front full gas gauge gear get give glove gloves go going gone good got great green guess half
  hammer hand hang hard have hear heavy hello help here hey hi high higher hold hose hot hour hours how i
  i'll i'm if in inside is isn't it it's job just keep key kind ladder last late later leak leaking leave
  left level lift light like line listen little lock look loose loosen lot low lower lunch made make man
  many mate may maybe me meter might mind minute minutes more morning most motor move much must my name
  never nice night nobody noise not nothing now nut off office oh oil okay on only open other out outside
  over panel part people perfect pick pipe place please power pressure problem pull pump push put quick
  quite read ready really red right room run running safe said same say screw seal second seconds see seems
  send sensor shaft she shift should show shut side sir slow slower slowly small snow so some somebody
  someone something soon sorry sound spanner start still stop stuck such sure switch talk tank tell
  temperature text than thanks that that's the there these they thing think this those though through tight
  tighten tighter time today tomorrow tool top torch try turn uh um under use valve very wait want was watch
  water way we week were what whatever when where which while white who why will wire with work working
  would wrench wrong yeah yesterday yet you your
`
  .trim()
  .split(/\s+/);
