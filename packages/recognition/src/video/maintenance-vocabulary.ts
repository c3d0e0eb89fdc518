// A model-written vocabulary of the mechanical, electrical, hydraulic, HVAC and process trades. Spellings are
// American, as in the speech model's dictionary. A word that the dictionary lacks has no effect.

const COMMON_WORD_WEIGHT = 5;

/** Lists each of the space-separated `commonWords` `COMMON_WORD_WEIGHT` times, and each of `otherWords` once. */
function listWords(commonWords: string, otherWords = ''): string[] {
  return `${`${commonWords} `.repeat(COMMON_WORD_WEIGHT)} ${otherWords}`.trim().split(/\s+/);
}

/** Every regular spelling of each of `words` with `suffix`. The dictionary holds only the correct one. */
function inflectWords(words: readonly string[], suffix: 'ed' | 'ing'): string[] {
  return words.flatMap((word) => [
    word.replace(/e$/, '') + suffix,
    word + word.slice(-1) + suffix,
    ...(word.endsWith('y') ? [word.replace(/y$/, `i${suffix}`)] : []),
  ]);
}

function appendS(word: string): string {
  return word.replace(/(?<=[^aeiou])y$/, 'ie').replace(/(?<=s|x|ch|sh)$/, 'e') + 's';
}

const VERBS = listWords(
  `adjust apply attach change check clean close connect disconnect drain fill fit hold insert inspect install keep
  lift lock loosen measure move open place press pull push put read record release remove replace set slide start
  stop switch take test tighten turn unscrew use wipe`,
  `activate add align assemble bend bleed block blow bolt bring brush calibrate carry catch charge clamp clear coat
  compare compress confirm cool count cover crimp cut depressurize detach disassemble discard discharge disengage dismantle drill
  drive drop dry empty energize engage enter examine extend extract fasten feed feel file find fix flip flush fold
  follow grab grasp grease grind grip guide hang heat hook identify increase isolate join label lay leave level load
  locate log lower lubricate mark mix monitor mount note observe oil operate pack paint pinch plug polish position
  pour prepare prime protect pry pump purge raise reassemble recheck reconnect reduce refill refit reinstall renew
  repair repeat report reset restart restore retract return reverse rinse roll rotate route rub run sand scrape
  screw scrub seal seat secure select separate service shake shut slip snap soak solder spin spray spread squeeze
  store strip support swap sweep swing tag tap thread tie tilt torque touch trim try twist undo unhook unlock unplug
  vacuum vent verify wash watch wear weld wiggle withdraw wrap`,
);

const INTRANSITIVE_VERBS = listWords(
  'click close cool drain drop fall fit flow leak move open rise run sit spin start stop turn',
  `bind blink break change fail flash increase light lock overheat point rattle rotate rub settle slip squeal
  stabilize stick touch trip vibrate wobble work`,
);

const PARTS = listWords(
  `battery bearing belt bolt bracket breaker button cable cap chain clamp compressor connection connector coupling
  cover cylinder door engine fan filter fuse gasket gauge gear guard handle hole hose housing lever line machine
  motor nut panel part pin pipe plate plug pulley pump ring screw seal sensor shaft spring switch system tank
  terminal unit valve washer wheel wire`,
  `accumulator actuator adapter agitator alarm alternator anchor arm assembly auger axle baffle ball band
  bar barrel base basket bed blade block blower board body boiler bonnet boom boot bore bottle bowl box brake brush
  bulb burner bushing cabinet cage cam capacitor carburetor carriage cartridge case casing cell chamber channel
  charger chassis chiller chuck chute circuit clip clutch coil collar column component condenser conductor conduit
  contact contactor control controller converter conveyor cooler cord core crane crank crankcase crankshaft cutter
  damper dial diaphragm die diode dipstick disc disk display drain drive drum dryer duct elbow electrode element
  enclosure encoder equipment evaporator exchanger exhaust fastener feeder fin fitting fixture flange float flywheel
  fork forklift frame furnace gate gearbox generator gland glass grille groove guide harness hatch head
  heater hinge hoist holder hood hook hopper hub idler impeller indicator injector inlet insulation insulator intake
  interlock inverter isolator jacket jaw joint jumper key knob label lamp latch lead lens lid light liner link
  linkage lock lug magnet manifold membrane meter mixer module mount muffler needle nipple nozzle outlet
  oven packing pad padlock pan pedal pinion piping piston pivot platform plunger port post probe rack radiator rail
  ram receiver reducer reel regulator relay reservoir resistor retainer rim rivet rod roller rope rotor screen seat
  separator shell shield shim shroud sleeve sling slot socket solenoid spacer spindle spool sprocket starter
  stator stem strainer strap stud sump supply tab table tag tap tensioner thermocouple thermostat thread throttle
  timer tire tower track transformer transmission transmitter trap tray trigger tube tubing turbine union vane vent
  vessel wedge winch winding window wiring yoke`,
);

export const WORD_CLASSES = {
  verb: VERBS,
  verbing: inflectWords(VERBS, 'ing'),
  verbed: inflectWords(VERBS, 'ed'),
  happen: INTRANSITIVE_VERBS,
  happens: INTRANSITIVE_VERBS.map(appendS),
  happening: inflectWords(INTRANSITIVE_VERBS, 'ing'),
  part: PARTS,
  parts: PARTS.map(appendS),
  place: listWords(
    'back bottom center edge end face front inside outside side surface top',
    'area base bench corner floor ground left middle opening rear right tip underside wall',
  ),
  substance: listWords(
    'air fluid fuel gas grease oil power water',
    `acid adhesive alcohol cleaner compound condensate coolant detergent diesel glue liquid lubricant material nitrogen
    paint paste product refrigerant sealant soap solution solvent steam`,
  ),
  defect: listWords(
    'corrosion cracks damage debris dirt dust leaks noise rust wear',
    `blockage bubbles buildup chips contamination cuts dents deposits discoloration holes leakage marks moisture
    noises overheating pitting residue scale scoring scratches sediment sludge smoke sparks tears vibration`,
  ),
  quantity: listWords(
    'current flow gap level pressure reading speed temperature tension torque value voltage',
    `alignment amount angle clearance color condition continuity date depth diameter direction distance force
    frequency height length limit load movement number output play polarity position range rate rating resistance
    result setting size slack thickness time vibration weight width`,
  ),
  tool: listWords(
    'brush cloth gauge hammer meter pliers rag screwdriver socket tool wrench',
    `bar bucket caliper camera chisel clamp container drill file flashlight funnel gun hoist jack key knife ladder
    level mallet marker mirror multimeter pan puller punch ratchet ruler sandpaper saw scraper spanner
    sponge tape tester thermometer torch towel tray vacuum vise`,
  ),
  protection: listWords('glasses gloves goggles protection', 'boots harness helmet mask overalls respirator'),
  bodyPart: listWords('finger fingers hand hands', 'arm eyes face feet foot hair skin thumb thumbs'),
  record: listWords(
    'log manual report',
    'book chart checklist diagram drawing form label order permit sheet',
  ),
  /** A word that says which part is meant, as in "drain valve". */
  kind: listWords(
    'air control drain drive fuel inlet main motor mounting oil outlet power pressure pump safety supply water',
    `access adjusting adjustment ball battery bearing belt bleed brake bypass check circuit coolant cooling cover
    discharge electric electrical emergency end exhaust expansion fan feed fill filler filter flow gas gate gear
    grease ground guide heat hex hydraulic input intake isolation junction limit lock locking mechanical output
    pneumatic protective relief reset retaining return set shaft sight spark start steam stop suction
    temperature terminal test timing vacuum`,
  ),
  adjective: listWords(
    'clean first left lower new next old other right same second small top upper',
    `bad big black blue bottom brass brown clear copper correct damaged damp dirty dry entire existing faulty final
    fine flat fresh front good gray green heavy high hot inner large last light little long loose low metal moving
    negative opposite orange original outer plastic positive proper rear red remaining replacement round rubber sharp
    short side soft spare special steel straight thick thin third used warm white whole wooden worn wrong yellow`,
  ),
  state: listWords(
    'clean closed damaged dirty dry good high hot loose low off on open tight worn',
    `bad bent blocked broken burnt clear clogged cold complete cool correct corroded cracked dangerous dark dead done
    easy empty even faulty fine finished flat flush free full hard heavy important level live missing noisy normal okay
    quiet ready right rough rusty safe secure sharp smooth snug soft square stable steady stiff straight stuck visible
    warm wet wrong zero`,
  ),
  manner: listWords(
    'carefully clockwise completely evenly firmly freely fully gently properly slightly slowly',
    `again correctly counterclockwise easily gradually immediately lightly manually quickly regularly safely securely
    smoothly thoroughly tightly visually`,
  ),
  direction: listWords('back down in off on out up', 'apart around aside away forward over through together'),
  preposition: listWords(
    'at from in into of on to with',
    `above across against along around behind below beside between by for inside near off onto over past through
    toward towards under underneath`,
  ),
  opener: listWords(
    'and finally first next now so then',
    'afterwards again also just last lastly okay please second',
  ),
  count: listWords('two three four', 'five six seven eight ten twelve'),
  digit: listWords('zero one two three four five six seven eight nine'),
  tens: listWords('twenty thirty forty fifty sixty seventy eighty ninety'),
  number: listWords(
    'one two three four five six eight ten fifteen twenty thirty forty fifty',
    'zero seven nine eleven twelve thirteen fourteen sixteen seventeen eighteen nineteen sixty seventy eighty ninety',
  ),
  unit: listWords(
    'amp bar degrees inches millimeters percent volts',
    'centimeters feet gallons grams hertz kilograms kilowatts liters meters microns pounds psi rpm turns watts',
  ),
  duration: listWords('hours minutes seconds', 'days months times weeks'),
};
