/** Model-written and model-labelled. Each string is one chapter of a job as it might be talked through. */
export const NARRATIONS: string[][] = [
  [
    'First, stop the conveyor at the panel. Hang your lock on the panel switch. Try the start button to be sure.',
    'Loosen the chain at the tail end. The chain should hang freely. Lift the chain off the sprocket.',
    'Now look at the rollers. Spin each roller by hand. A noisy one has to be changed.',
    'Pump grease into the bearing. Three strokes are enough. Wipe the extra grease off the bearing.',
    'Finally, run the belt for a minute. Watch that the belt stays in the middle.',
  ],
  [
    'Begin with the battery. Take the black cable off the battery. Clean the terminals with a brush.',
    'Open the fuel tap under the tank. Let some fuel run into a jar. Look for water in the fuel.',
    'Next comes the radiator. Remove the cap slowly. Fill the radiator with coolant. Put the cap back on.',
    'Start the engine. Listen for any knocking. Let the engine warm up.',
  ],
  [
    'Park the truck on level ground. Lower the forks to the ground. Pull the hand brake.',
    'Check each tire for cuts. Look at the tread on the tire. This one is almost gone.',
    'Follow the hoses along the mast. Feel each hose for leaks. A wet hose must be replaced. Never use your bare hand.',
    'The next job is the horn and the lights. Press the horn once. Switch the lights on and off.',
    'Write the result in the log book. Sign the book with your name.',
  ],
  [
    'Close the steam valve on the inlet. Wait for the pipe to cool down. Put a tag on the valve.',
    'Unscrew the plug from the strainer. Pull the screen out of the strainer. Wash the screen in hot water. It should look like new.',
    'Scrape the old gasket off the flange. Be careful not to scratch the metal. Lay a new gasket on the flange.',
    'Now test for leaks. Spray soap on the joint. Bubbles mean that there is a leak.',
  ],
  [
    'Start by putting on your gloves. You also need safety glasses. Check the gloves for holes.',
    'Open the door of the cabinet. The key is on the hook. Hold the door open with the latch.',
    'Find the fuse in the top row. Pull the fuse straight out. Test it with the meter. Push a new fuse into the holder.',
    'The fan is at the bottom. Blow the dust out of the fan. Make sure the blades turn freely.',
    'Last, tighten the wires on the terminals. Give each wire a gentle pull.',
  ],
  [
    'Take the side panel off the unit. It is held by two clips. Put the panel somewhere safe.',
    'Spray the coil with cleaner. Leave it for five minutes. Rinse the coil with a hose. Straighten any bent fins.',
    'Moving on to the drain pan. Empty the water from the pan. Push a wire through the drain.',
    'Set the thermostat to cold. Measure the air temperature at the vent. The temperature should fall quickly.',
  ],
  [
    'Clamp the laser to the motor shaft. Point the laser at the target. Turn the shaft half a turn.',
    'Loosen the feet of the motor. Slide a shim under each foot. Use as few shims as you can.',
    'Now fit the coupling. Push the rubber insert into the coupling. There should be a small gap.',
    'Put the guard back in place. Tighten the screws on the guard. Do not leave any screw out.',
  ],
  [
    'Climb the ladder to the top of the tank. Clip your harness to the rail. Keep one hand on the ladder.',
    'Unplug the cable from the sensor. Unscrew the sensor with a wrench. Wipe the tip with a cloth.',
    'Next, check the float. Lift the float by hand. The alarm should sound.',
    'Close the hatch. Make sure the hatch is locked. Return the key to the office.',
  ],
];
