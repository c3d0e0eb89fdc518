import type { DomainCorpus } from '../speech-node';
import { WORD_CLASSES } from './maintenance-vocabulary';
import { toDictionaryWords } from './sound-alikes';

// Model-written sentence patterns of spoken instructions. Only their word pairs matter, not whole sentences.

const INSTRUCTIONS = `
{verb} the {part}
{verb} the {parts}
{verb} the {kind} {part}
{verb} the {adjective} {part}
{verb} the {count} {kind} {parts}
{verb} the {part} {preposition} the {part}
{verb} the {kind} {part} {preposition} the {place} of the {part}
{verb} the {part} and {verb} the {parts}
{verb} the {adjective} {part} and {verb} it {direction}
{verb} the {part} {direction} {manner}
{verb} the {parts} {manner} and {verb} them {direction}
{verb} the {part} with a {adjective} {tool}
{verb} the {parts} with a {tool}
{verb} the {quantity} {preposition} the {part}
{verb} the {kind} {quantity} with the {tool}
{verb} the {quantity} in the {record}
{verb} the {substance} {preposition} a {tool}
{verb} the {part} with {adjective} {substance}
{verb} the {part} until it {happens}
{verb} the {part} by hand to make sure it {happens} {manner}
{verb} the {part} back into place
{verb} the {part} all the way {direction}
{verb} the {part} so that it does not {happen}
{verb} the {parts} that hold the {part} in place
{verb} the {kind} {part} to {verb} the {quantity}
{verb} {direction} the {part}
{verb} {direction} the {substance} and {verb} {direction} the {kind} {part}
{verb} it {direction} with your {bodyPart}
{verb} it {preposition} the {place}
{verb} it out of the {part}
{verb} them one at a time
{verb} each {part} {manner}
{verb} all {count} {parts}
{verb} all the {parts} on both sides
{verb} both {parts} and {verb} your {part}
{verb} any {defect} from the {part} {place}
{verb} a {adjective} {part} {preposition} this {part}
{verb} a little {substance} {preposition} the {parts}
{verb} a small amount of {substance} to its {place}
{verb} some {substance} if necessary
{manner} {verb} the {part} {part}
{opener} {verb} the {part}
{opener} {verb} the {adjective} {parts}
{opener} {verb} the {kind} {part} {preposition} the {part}
{opener} we {verb} the {part}
use a {tool} to {verb} the {part}
using an allen key or a torque wrench {verb} these {parts}
turn off the {substance} before you {verb} the {part}
switch off the {part} and turn on the {kind} {part}
shut down the {part} and lock it out
take off the {part} and take out the {part}
put the {part} back on and top up the {substance}
line up the {part} with the mark
get rid of the {substance} and throw away the {adjective} {part}
let the {part} {happen} for a few {duration}
allow it to {happen} for about {number} {duration}
wait {number} {duration} for the {part} to {happen}
wait until the {part} has {verbed}
start by {verbing} the {part}
before {verbing} the {part} {verb} the {parts}
after {verbing} it {verb} the {part} again
after that {verb} the {part} without {verbing} the {parts}
repeat this for the other {place}`;

const CHECKS = `
check the {part} for {defect}
check the {quantity} of the {substance}
check that the {part} is {state}
check for {defect} {preposition} the {parts}
inspect the {parts} for signs of {defect} or {defect}
look at the {part} and look for any {defect}
listen for {defect} while the {part} is {happening}
make sure the {part} is {state} and {state}
make sure that there are no {defect}
ensure that all {parts} are {manner} {verbed}
write down the {quantity} and take a photo
if the {part} is {state} {verb} it
if it is too {state} it will {happen}
if it is not {state} go back to step {number}
if the {quantity} is above {number} {unit} go to step {digit}
if you see any {defect} the {part} must be {verbed}
if there is {defect} it needs to be {verbed}
when the {part} {happens} {verb} the {part}
once the {parts} are {state} you can {verb} the {part}
the {quantity} should be between {number} and {number} {unit}
the {quantity} must stay below {tens} {digit} {unit}
the {part} should read at least {digit} point {digit} {unit}
the {part} shows {number} {unit}
the {part} should {happen} {manner}
it must not exceed {digit} hundred and {tens} degrees celsius
it should be less than {number} or more than {digit} thousand {unit}
tighten them to {tens} {digit} newton meters plus or minus {digit}
give it a quarter or half a turn`;

const WARNINGS = `
never {verb} the {part} while it is {happening}
do not {verb} the {part} too much
don't {verb} it because the {part} can be very {state}
be careful not to damage the {part}
be sure to {verb} the {part} first
always wear {protection} and safety {protection}
keep your {bodyPart} away from the {adjective} {parts}
remember to {verb} the {part} or it may {happen}`;

const NARRATION = `
today i will show you how to {verb} the {part} on this {part}
in this video we are going to {verb} a {kind} {part}
now we're going to {verb} the {part}
i'm going to go ahead and {verb} that {part}
you will need a {tool} and a {tool}
you need to {verb} this {part} right here
you want to {verb} it just a little bit
we have to {verb} our {part} every {number} {duration}
now we can {verb} the {parts}
let's move on to the {part}
the next step is to {verb} the {part}
the first thing to do is {verb} the {part}
step {digit} {verb} the {part}
this is the {kind} {part}
here is the {part} and there are {count} {parts}
as you can see the {part} is {state}
this one is {state} but that one looks {state}
the {adjective} {part} goes {preposition} the {part}
the {part} comes {direction} like this
it has a {part} {preposition} the {place}
it's still {state} so we'll {verb} it
they are {state} and the job is done
can you show me the {part}
yes i can see it
what does the {part} say
what do i do now
all right that's it thank you`;

export const MAINTENANCE_CORPUS: DomainCorpus = {
  templates: [INSTRUCTIONS, CHECKS, WARNINGS, NARRATION].flatMap((lines) => lines.trim().split('\n')),
  wordClasses: Object.fromEntries(
    Object.entries(WORD_CLASSES).map(([name, words]) => [name, words.map(toDictionaryWords)]),
  ),
};
