// Model-written word classes of spoken maintenance instructions. Spellings are American, as in the speech model.

function splitWords(words: string): string[] {
  return words.split(/\s+/).map((word) => word.replaceAll('_', ' '));
}

/** An underscore joins the words of a phrase. A repeated entry is proportionally more probable. */
export const WORD_CLASSES = {
  verb: splitWords(`add adjust align apply attach bleed block blow bring brush calibrate change charge check check
    clamp clean clean clear close close coat compare confirm connect cover cut discard disconnect drain drill
    drive drop dry empty examine fasten feed feel fill find fit fix flush follow get give grab grease grind guide
    hang heat hold insert inspect install isolate keep label lay leave let lift lift load locate lock loosen
    loosen lower lubricate mark measure mount move note oil open open pack place plug position pour press press
    prime pull pull pump purge push push put put raise read reconnect record refill release remove remove repair
    replace replace report reset restart restore return rinse roll rotate run scrape screw seal secure select set
    shake shut sign slide spin spray squeeze start stop support swap switch tag take take tap test tie tighten
    tighten tilt torque touch try turn turn twist undo unlock unplug unscrew use vent verify wash watch wear wipe
    wrap write`),
  phrasalVerb: splitWords(`switch_off switch_on turn_off turn_on shut_off shut_down take_out take_off lift_out
    lift_off pull_out push_in put_on put_back lock_out top_up wipe_off wipe_down blow_out line_up look_at look_at
    look_for listen_to listen_for check_for write_down pick_up back_off go_to move_on_to start_with begin_with
    wait_for work_on throw_away`),
  gerund:
    splitWords(`checking cleaning closing disconnecting draining filling fitting isolating lifting loosening
    measuring opening removing replacing starting stopping testing tightening turning using`),
  part: splitWords(`actuator adapter alarm arm assembly axle bar base battery bearing bearings belt belts blade
    blades block blower board body boiler bolt bolts bottle bottom bowl box bracket brake breaker burner bushing
    button cabinet cable cables cap cartridge case casing chain chamber circuit clamp clip clips clutch coil collar
    compressor condenser connection connector contacts controller conveyor cooler cord coupling cover crane cylinder
    dial disc display door drain drive drum duct edge element end engine exhaust face fan feet filter filters fins
    fitting flange float floor foot frame fuse gap gasket gate gauge gear gearbox generator gland glass grill groove
    ground guard guide handle hatch head heater holder hole holes hood hook hopper hose hoses housing hub impeller
    indicator inlet joint key knob label latch lever lid light lights line link lock machine manifold mark meter
    module motor mount needle nipple nozzle nut nuts outlet packing pad padlock pan panel part parts pin pins pipe
    pipes piston plate plug port probe pulley pump radiator rail regulator relay reservoir ring rod roller rollers
    rotor screen screw screws seal seals seat sensor shaft shield side sleeve slot socket spacer spindle spring
    sprocket stem strainer strap stud supply surface switch system tag tank tap teeth terminal terminals thermostat
    thread threads tip tire top trap tray truck tube unit valve valves vent washer washers wheel wheels window
    wire wires`),
  substance:
    splitWords(`air coolant corrosion cracks damage debris dirt dust fluid fuel gas grease leaks metal
    moisture noise oil oil power power rust smoke soap solvent steam water water wear`),
  quantity:
    splitWords(`alignment clearance current date flow level load number play position pressure pressure
    reading resistance result speed temperature tension thickness time torque value vibration voltage`),
  tool: splitWords(`bench book brush bucket caliper cleaner cloth container finger funnel glasses gloves goggles
    grease_gun hammer hand hands harness helmet jack knife ladder log mallet meter pliers rag ruler scraper
    screwdriver socket spanner tape tester thumb tool torch torque_wrench towel wrench wrench`),
  modifier: splitWords(`new new new old old old main main air oil fuel water steam drain inlet outlet suction
    discharge supply pressure power safety control drive top bottom side front rear left right upper lower inner
    outer first second next last other same small large big long short clean dry soft spare worn loose red green
    blue black white yellow orange rubber plastic steel hydraulic emergency relief sight mounting retaining two
    three four six eight`),
  state:
    splitWords(`bent blocked broken clean clear closed cold cool correct cracked damaged dead dirty done dry
    empty fine flat free full good high hot leaking level locked loose low missing normal off okay on open ready
    running safe secure smooth steady stopped straight stuck tight warm wet worn zero`),
  determiner:
    splitWords(`the the the the the the the the the the the the a a a your each this that all_the both any
    some an`),
  preposition:
    splitWords(`on on on in in from from of of with with to to at into into off onto out_of for under
    over above below behind across against along around between inside near through by`),
  adverb: splitWords(`again aside away back back_in back_on by_hand carefully clockwise completely down evenly
    firmly first freely fully gently here in in_place now off on once out slightly slowly straight together twice
    up`),
  opener: splitWords(`first next next now now then then finally last after_that okay so and and_then you_can
    you_need_to we_need_to we're_going_to i'm_going_to let's please always never do_not don't be_careful_not_to
    remember_to make_sure_you`),
  conjunction: splitWords(`if if until until when once before after because while so_that check_that make_sure
    make_sure_that wait_until`),
  copula: splitWords(`is is is is is are are is_not is_very is_too is_still is_almost looks feels shows
    reads stays gets was should_be must_be will_be has_to_be needs_to_be`),
  number:
    splitWords(`zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety twenty_five
    one_hundred two_thousand point_five a_few half_a`),
  unit: splitWords(`amps bar degrees degrees_celsius hours inches liters millimeters minute minutes newton_meters
    percent pounds seconds times turn turns volts`),
  subject: splitWords('it it this that they these this_one that_one everything there'),
  beforeGerund: splitWords('start_by begin_by finish_by before after by without when keep'),
  beforeNumber: splitWords(`to to for about at at_least at_most above below between and more_than less_than
    plus_or_minus it_takes wait there_are go_to_step step it_must_be it_should_be`),
  remark: splitWords(`hello thank_you yes no okay all_right can_you_see_it i_can_see_it what_do_i_do_now
    show_me_the here_is_the there_is_a that's_it that's_good it's_done as_you_can_see like_this i_think_so
    the_next_step_is the_next_thing_is today_we_will i_have_a we_have_to you_will_need
    it_does_not_work just_a_little_bit that_is_enough how_much which_one where_is_the you_should_hear
    it_should_move it_comes_out it_goes_in also only`),
};
