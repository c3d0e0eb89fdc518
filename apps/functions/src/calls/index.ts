import { readIceSettings } from '@nearhand/shared/calls';
import { defineHandler, type FeatureModule } from '../core/handler';
import { buildIceSettings } from './ice-settings';

export const callsModule: FeatureModule = {
  handlers: [
    defineHandler(readIceSettings, async (_input, { settings, member, now }) =>
      buildIceSettings(settings, member.id, now()),
    ),
  ],
};
