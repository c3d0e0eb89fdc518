/** iOS shows one text for each permission, and the last plugin to set it wins, so every plugin is given these. */
export const PERMISSION_TEXTS = {
  camera: 'Nearhand uses the camera to scan asset tags, take evidence and show an expert what you see.',
  microphone: 'Nearhand uses the microphone for calls, videos and voice commands.',
  photos: 'Nearhand opens your photos so that you can add one to an instruction or a whiteboard.',
  location: 'Nearhand attaches your location to photos and videos, only while you have sharing turned on.',
  speech: 'Nearhand recognises voice commands on this device. No audio leaves it.',
  motion: "Nearhand uses the phone's motion to hold an expert's marks on the equipment.",
};
