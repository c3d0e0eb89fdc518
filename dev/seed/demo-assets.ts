import type { AssetFields } from '@nearhand/shared/assets';

export const DEMO_PUMP: AssetFields = {
  tag: 'PMP-014',
  name: 'Cooling water pump',
  type: 'Pump',
  site: 'North plant',
  location: { lat: 53.4808, lng: -2.2426 },
  iotDeviceId: 'pmp-014',
  nameplate: {
    manufacturer: null,
    model: 'CW 65-160',
    serial: '2204-11873',
    power: '7.5 kW',
    voltage: '400 V',
    speed: '1475 rpm',
  },
  limits: [
    { metric: 'bearing-temp', min: 20, max: 80 },
    { metric: 'vibration', min: null, max: 4.5 },
  ],
};

export const DEMO_ASSETS: Partial<AssetFields>[] = [
  DEMO_PUMP,
  {
    tag: 'PMP-015',
    name: 'Standby water pump',
    type: 'Pump',
    site: 'North plant',
    iotDeviceId: 'pmp-015',
    limits: DEMO_PUMP.limits,
  },
  {
    tag: 'CMP-002',
    name: 'Air compressor 2',
    type: 'Compressor',
    site: 'North plant',
    iotDeviceId: 'cmp-002',
    limits: [{ metric: 'pressure', min: 6, max: 8 }],
  },
  { tag: 'HEX-007', name: 'Plate heat exchanger', type: 'Heat exchanger', site: 'North plant' },
  { tag: 'CNV-101', name: 'Infeed conveyor', type: 'Conveyor', site: 'Packing hall', iotDeviceId: 'cnv-101' },
  { tag: 'FAN-031', name: 'Dust extraction fan', type: 'Fan', site: 'Packing hall', iotDeviceId: 'fan-031' },
  {
    tag: 'BLR-001',
    name: 'Steam boiler',
    type: 'Boiler',
    site: 'Boiler house',
    iotDeviceId: 'blr-001',
    limits: [{ metric: 'steam-pressure', min: 8, max: 12 }],
  },
  { tag: 'VLV-220', name: 'Boiler feed valve', type: 'Valve', site: 'Boiler house', iotDeviceId: 'vlv-220' },
];
