// The single entry point of hands-free mode, so that all of its code is one lazily loaded chunk.
import { useIsFocused } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { HeadsetTheme } from '../../components/hands-free/HeadsetTheme';
import { makeStyles } from '../../theme';
import { HeadsetAssetScreen } from './HeadsetAssetScreen';
import { HeadsetCallScreen } from './HeadsetCallScreen';
import { HeadsetCallSummaryScreen } from './HeadsetCallSummaryScreen';
import { HeadsetContactsScreen } from './HeadsetContactsScreen';
import { HeadsetHomeScreen } from './HeadsetHomeScreen';
import { HeadsetRunnerScreen } from './HeadsetRunnerScreen';
import { HeadsetRunSummaryScreen } from './HeadsetRunSummaryScreen';
import { HeadsetScanScreen } from './HeadsetScanScreen';

export { VoiceController } from '../../components/hands-free/VoiceController';

/** Unmounts `Screen` while it is not focused, which removes its commands and releases the camera. */
function createHeadsetRoute(Screen: ComponentType): ComponentType {
  return function HeadsetRoute(): ReactNode {
    const isFocused = useIsFocused();
    return (
      <View style={useStyles().route}>
        <HeadsetTheme>{isFocused && <Screen />}</HeadsetTheme>
      </View>
    );
  };
}

export const HEADSET_SCREENS = {
  Assets: createHeadsetRoute(HeadsetHomeScreen),
  Scan: createHeadsetRoute(HeadsetScanScreen),
  AssetDetail: createHeadsetRoute(HeadsetAssetScreen),
  Runner: createHeadsetRoute(HeadsetRunnerScreen),
  RunSummary: createHeadsetRoute(HeadsetRunSummaryScreen),
  Contacts: createHeadsetRoute(HeadsetContactsScreen),
  Call: createHeadsetRoute(HeadsetCallScreen),
  CallSummary: createHeadsetRoute(HeadsetCallSummaryScreen),
};

const useStyles = makeStyles(({ colors }) => ({
  route: { flex: 1, backgroundColor: colors.stage.background },
}));
