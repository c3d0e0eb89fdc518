// A phone has a real torch, so it needs no stand-in.
export { createCallDependencies } from '@nearhand/mobile/entry/calls.native';
