import { getJoinedFeeds } from '@nearhand/shared/calls';
import { getActiveMembers, MAX_PARTICIPANTS } from '@nearhand/shared/reach';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/common/Icon';
import { useCallWhiteboard } from '../marks/useCallWhiteboard';
import { useCallMedia } from './useCallMedia';

export type CallPanel = 'job' | 'chat' | 'captures' | 'control';

/** One entry of the control bar or of its More sheet. */
export interface CallCommand {
  id: string;
  icon: IconName;
  /** Says what pressing does, so it changes with `isActive`. */
  label: string;
  isActive?: boolean;
  isDestructive?: boolean;
  /** The device or the layout does not offer this command. */
  isHidden?: boolean;
  disabled?: boolean;
  count?: number;
  onPress: () => unknown;
}

export interface CallCommandOptions {
  /** The side panel and the annotation toolbar are always visible, so they need no commands. */
  isWide: boolean;
  isAnnotating: boolean;
  unreadCount: number;
  onToggleAnnotating: () => void;
  onOpenPanel: (panel: CallPanel) => void;
  onAddParticipant: () => void;
}

/** The commands available now, in display order. */
export function useCallCommands(options: CallCommandOptions): CallCommand[] {
  const { isWide, isAnnotating, onOpenPanel } = options;
  const { t } = useTranslation();
  const { call, state, controls, mainFeedId } = useCallMedia();
  const whiteboard = useCallWhiteboard();
  const { self } = state;
  const isRinging = call.phase !== 'active';
  const isCameraOn = self.video === 'camera';
  const isSharing = self.video === 'screen';
  const isLowBandwidth = self.lowBandwidth !== 'off';
  const hasMainVideo = getJoinedFeeds(state).some(
    ({ userId, frameSize }) => userId === mainFeedId && frameSize,
  );

  const commands: CallCommand[] = [
    {
      id: 'mute',
      icon: self.microphone ? 'microphone' : 'microphone-off',
      label: t(self.microphone ? 'calls.actions.mute' : 'calls.actions.unmute'),
      isActive: !self.microphone,
      onPress: () => controls.setMicrophone(!self.microphone),
    },
    {
      id: 'annotate',
      icon: 'draw',
      label: t(isAnnotating ? 'common.done' : 'calls.actions.annotate'),
      isActive: isAnnotating,
      isHidden: isWide,
      disabled: isRinging || whiteboard.isOpen,
      onPress: options.onToggleAnnotating,
    },
    {
      id: 'chat',
      icon: 'message-text',
      label: t('calls.panels.chat'),
      count: options.unreadCount,
      isHidden: isWide,
      onPress: () => onOpenPanel('chat'),
    },
    {
      id: 'camera',
      icon: isCameraOn ? 'video' : 'video-off',
      label: t(isCameraOn ? 'calls.actions.cameraOff' : 'calls.actions.cameraOn'),
      isActive: self.video === 'off',
      disabled: isSharing,
      onPress: () => controls.setCamera(!isCameraOn),
    },
    {
      id: 'flip',
      icon: 'camera-flip',
      label: t('calls.actions.flip'),
      isHidden: !isCameraOn || self.cameraCount < 2,
      onPress: controls.flipCamera,
    },
    {
      id: 'torch',
      icon: 'flashlight',
      label: t(self.torch ? 'calls.actions.torchOff' : 'calls.actions.torchOn'),
      isActive: self.torch === true,
      isHidden: self.torch === null,
      onPress: () => controls.setTorch(!self.torch),
    },
    {
      id: 'whiteboard',
      icon: 'presentation',
      label: t(whiteboard.isOpen ? 'calls.actions.closeWhiteboard' : 'calls.actions.whiteboard'),
      isActive: whiteboard.isOpen,
      disabled: isRinging,
      onPress: () => whiteboard.setOpen(!whiteboard.isOpen),
    },
    {
      id: 'share',
      icon: 'monitor-share',
      label: t(isSharing ? 'calls.actions.stopSharing' : 'calls.actions.share'),
      isActive: isSharing,
      isHidden: !state.canShareScreen,
      disabled: isRinging,
      onPress: () => controls.setScreenShare(!isSharing),
    },
    {
      id: 'photo',
      icon: 'camera',
      label: t('calls.actions.photo'),
      disabled: isRinging || !hasMainVideo,
      onPress: controls.takePhoto,
    },
    {
      id: 'record',
      icon: self.recording ? 'stop' : 'record-circle-outline',
      label: t(self.recording ? 'calls.actions.stopRecording' : 'calls.actions.record'),
      isActive: self.recording,
      disabled: isRinging,
      onPress: () => controls.setRecording(!self.recording),
    },
    {
      id: 'control',
      icon: 'remote',
      label: t('calls.panels.control'),
      disabled: isRinging,
      onPress: () => onOpenPanel('control'),
    },
    {
      id: 'low-bandwidth',
      icon: 'signal-cellular-1',
      label: t(isLowBandwidth ? 'calls.actions.fullQuality' : 'calls.actions.lowBandwidth'),
      isActive: isLowBandwidth,
      onPress: () => controls.setLowBandwidth(!isLowBandwidth),
    },
    {
      id: 'stills',
      icon: 'image-multiple',
      label: t(self.stillsOnly ? 'calls.actions.liveVideo' : 'calls.actions.stills'),
      isActive: self.stillsOnly,
      onPress: () => controls.setStillsOnly(!self.stillsOnly),
    },
    {
      id: 'add',
      icon: 'account-plus',
      label: t('calls.actions.add'),
      disabled: isRinging || getActiveMembers(call).length >= MAX_PARTICIPANTS,
      onPress: options.onAddParticipant,
    },
    {
      id: 'job',
      icon: 'clipboard-text',
      label: t('calls.panels.job'),
      isHidden: isWide,
      onPress: () => onOpenPanel('job'),
    },
    {
      id: 'captures',
      icon: 'folder-image',
      label: t('calls.panels.captures'),
      isHidden: isWide,
      onPress: () => onOpenPanel('captures'),
    },
  ];
  return commands.filter(({ isHidden }) => !isHidden);
}
